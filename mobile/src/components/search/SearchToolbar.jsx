import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrainFront from 'lucide-react-native/icons/train-front';
import { View } from 'react-native';
import { NEARBY_RADII_KM } from '@domain/distance.js';
import { ChipChoices } from '@/components/form';
import { useLineName } from '@/components/places';
import { Chip, ChipRow, Segments, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useActiveFilters } from './useActiveFilters';

const MODES = ['anywhere', 'nearby', 'metro', 'landmark'];

/** The chip that names the mode's place and changes it. */
function usePlaceChip({ mode, origin, station, line, landmark }) {
  const t = useT();
  const { placeName } = useFormat();
  const lineName = useLineName();
  if (mode === 'nearby' && origin) {
    return {
      icon: LocateFixed,
      label: t(`search.nearby.origins.${origin.source}`),
      sheet: 'origin',
    };
  }
  if (mode === 'metro' && (line || station)) {
    const label = line
      ? t('places.station.wholeLine', { line: lineName(line) })
      : placeName(station);
    return { icon: TrainFront, label, sheet: mode };
  }
  if (mode === 'landmark' && landmark) {
    return { icon: Landmark, label: placeName(landmark), sheet: mode };
  }
  return null;
}

export function SearchToolbar({ search: { criteria, change }, places }) {
  const t = useT();
  const format = useFormat();
  const place = usePlaceChip(criteria);
  const filters = useActiveFilters(criteria);

  return (
    <View className="pb-1 pt-2.5">
      <Segments
        className="px-4 pb-1"
        label={t('search.mode')}
        options={MODES.map((value) => ({ value, label: t(`search.modes.${value}`) }))}
        value={criteria.mode}
        onChange={places.chooseMode}
      />
      {criteria.mode === 'nearby' && criteria.origin && (
        <View className="px-4">
          <ChipChoices
            label={t('search.nearby.radius')}
            options={NEARBY_RADII_KM.map((km) => ({ value: km, label: format.distance(km) }))}
            value={criteria.radiusKm}
            onChange={(radiusKm) => change({ radiusKm })}
          />
        </View>
      )}
      <ChipRow scroll>
        {place && (
          <Chip
            dropdown
            icon={place.icon}
            label={place.label}
            onPress={() => places.open(place.sheet)}
          />
        )}
        <Chip
          icon={SlidersHorizontal}
          label={t(filters.length > 0 ? 'search.filters.inUse' : 'search.filters.title', {
            number: filters.length,
          })}
          onPress={() => places.open('filters')}
        />
        {filters.map(({ label, removal }) => (
          <Chip key={label} label={label} onRemove={() => change(removal)} />
        ))}
      </ChipRow>
    </View>
  );
}
