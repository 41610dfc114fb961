import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, PagedList, Row, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useLandmarksInfiniteQuery } from '@/store/placesApi';
import { PickerSheet } from './PickerSheet';

function LandmarkList({ city, search, instead, onPick }) {
  const t = useT();
  const { placeName } = useFormat();
  const query = useLandmarksInfiniteQuery({ city, q: search || undefined }, { skip: !city });
  if (!city) return <EmptyState icon={Landmark} title={t('places.cityFirst')} />;
  return (
    <PagedList
      flush
      refreshable={false}
      query={query}
      renderItem={(landmark) => (
        <Row
          icon={MapPin}
          chevron={false}
          label={placeName(landmark)}
          hint={placeName(landmark) === landmark.name ? undefined : landmark.name}
          onPress={() => onPick(landmark)}
        />
      )}
      empty={
        search
          ? { icon: SearchX, title: t('places.landmark.noMatch'), text: t('places.tryAgain') }
          : {
              icon: Landmark,
              title: t('places.landmark.none'),
              text: t('places.useMap'),
              action: instead,
            }
      }
    />
  );
}

export function LandmarkPicker(props) {
  const t = useT();
  return (
    <PickerSheet
      title={t('places.landmark.title')}
      searchLabel={t('places.landmark.search')}
      list={LandmarkList}
      {...props}
    />
  );
}
