import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TrainFront from 'lucide-react-native/icons/train-front';
import { ScrollView } from 'react-native';
import { LANDMARK_RADIUS_KM, STATION_RADIUS_KM } from '@domain/distance.js';
import { Button, EmptyState, useFormat } from '@/components/ui';
import { useT } from '@/locales';

const PICKED_PLACES = {
  metro: { icon: TrainFront, km: STATION_RADIUS_KM, action: 'places.station.title' },
  landmark: { icon: Landmark, km: LANDMARK_RADIUS_KM, action: 'places.landmark.title' },
};

/** The map and home are on offer from the start, so nobody has to wait for a slow position. */
function OriginPrompt({ search: { home, change }, places }) {
  const t = useT();
  return (
    <EmptyState
      icon={LocateFixed}
      title={t(places.locating ? 'search.nearby.locating' : 'search.nearby.from')}
      text={!places.locating && places.locationProblem}
      action={{ label: t('search.nearby.useMap'), onPress: () => places.open('point') }}
    >
      {home && (
        <Button
          variant="outline"
          label={t('search.nearby.useHome')}
          onPress={() => change({ origin: home })}
        />
      )}
      <Button
        variant="text"
        label={t('search.nearby.useDevice')}
        busy={places.locating}
        onPress={places.findMe}
      />
    </EmptyState>
  );
}

/** Stands in for the results until the mode has a place. */
export function PlacePrompt({ search, places }) {
  const t = useT();
  const format = useFormat();
  const { mode } = search.criteria;
  const picked = PICKED_PLACES[mode];
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {picked ? (
        <EmptyState
          icon={picked.icon}
          title={t(`search.prompts.${mode}`)}
          text={t('search.prompts.reach', { distance: format.distance(picked.km) })}
          action={{ label: t(picked.action), onPress: () => places.open(mode) }}
        />
      ) : (
        <OriginPrompt search={search} places={places} />
      )}
    </ScrollView>
  );
}
