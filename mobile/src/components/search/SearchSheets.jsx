import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { PointPicker } from '@/components/map';
import { CityPicker, LandmarkPicker, StationPicker } from '@/components/places';
import { Row, Sheet, toast } from '@/components/ui';
import { useT } from '@/locales';
import { FilterSheet } from './FilterSheet';

function OriginSheet({ search: { home, change }, places, open, onClose }) {
  const t = useT();

  async function moveToDevice() {
    onClose();
    const problem = await places.findMe();
    if (problem) toast.error(problem);
  }
  function moveHome() {
    onClose();
    change({ origin: home });
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('search.nearby.from')}>
      <View>
        <Row flush icon={LocateFixed} label={t('search.nearby.useDevice')} onPress={moveToDevice} />
        {home && <Row flush icon={House} label={t('search.nearby.useHome')} onPress={moveHome} />}
        <Row
          flush
          icon={MapPin}
          label={t('search.nearby.useMap')}
          onPress={() => places.open('point')}
        />
      </View>
    </Sheet>
  );
}

export function SearchSheets({ search, places }) {
  const t = useT();
  const { criteria, change } = search;
  const { city } = criteria;
  const sheet = (name) => ({ open: places.picker === name, onClose: () => places.close(name) });
  const searchNearby = (name) => ({
    label: t('search.nearby.instead'),
    onPress() {
      places.close(name);
      places.chooseMode('nearby');
    },
  });

  return (
    <>
      <CityPicker
        {...sheet('city')}
        value={city}
        anyLabel={t('search.allCities')}
        onPick={places.chooseCity}
      />
      <StationPicker
        {...sheet('metro')}
        instead={searchNearby('metro')}
        city={city}
        onPick={(station) => change({ station, line: null })}
        onPickLine={({ id, name }) => change({ line: { id, name }, station: null })}
      />
      <LandmarkPicker
        {...sheet('landmark')}
        instead={searchNearby('landmark')}
        city={city}
        onPick={(landmark) => change({ landmark })}
      />
      <OriginSheet {...sheet('origin')} search={search} places={places} />
      <PointPicker
        {...sheet('point')}
        city={city}
        point={criteria.origin}
        onPick={(point) => change({ origin: { ...point, source: 'map' } })}
      />
      {places.picker === 'filters' && (
        <FilterSheet filters={criteria} onApply={change} onClose={() => places.close('filters')} />
      )}
    </>
  );
}
