import TrainFront from 'lucide-react-native/icons/train-front';
import { Text, View } from 'react-native';
import { PlaceMap } from '@/components/map';
import { Card, Section, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';

const MOST_STATIONS = 3;

/** Employers often type the district, or the city too, into the address themselves. */
const fullAddress = ({ city, district, address }) =>
  [...[city, district].filter((part) => !address.includes(part)), address].join(' ');

export function Workplace({ job }) {
  const t = useT();
  const format = useFormat();
  const address = fullAddress(job);
  return (
    <Card>
      <Section title={t('jobs.detail.address')}>
        <Text selectable className="text-base text-body">
          {address}
        </Text>
        <PlaceMap still point={job} label={t('jobs.detail.map', { address })} />
        {job.nearStations.slice(0, MOST_STATIONS).map((station) => (
          <View key={station.id} className="flex-row items-center gap-2">
            <TrainFront size={16} color={colors.muted} />
            <Text className="flex-1 text-sm text-body">
              {t('jobs.detail.station', { name: format.placeName(station) })}
            </Text>
            <Text className="text-sm text-muted">{format.distance(station.distanceKm)}</Text>
          </View>
        ))}
      </Section>
    </Card>
  );
}
