import { useMemo, useState } from 'react';
import { isServed } from '@domain/servedArea.js';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useMapPlacesQuery } from '@/store/placesApi';
import { middleOf } from './framing';
import { LeafletHost } from './LeafletHost';

// Coarse, so that small moves reuse one answer and the request does not give an exact position.
const toGrid = ({ lat, lng }) => ({ lat: Number(lat.toFixed(1)), lng: Number(lng.toFixed(1)) });

/** A map drawn from our own stations, landmarks and towns, which needs no tile service. */
export function DrawnMap(props) {
  const t = useT();
  const { placeName } = useFormat();
  const [lookingAt, setLookingAt] = useState();
  const area = toGrid(lookingAt ?? middleOf(props.frame));
  const { data } = useMapPlacesQuery(area, {
    skip: !isServed(area),
    refetchOnMountOrArgChange: false,
  });

  const places = useMemo(() => {
    const named = (list = []) =>
      list.map((place) => ({ name: placeName(place), lat: place.lat, lng: place.lng }));
    return {
      lines: data?.lines ?? [],
      stations: named(data?.stations),
      landmarks: named(data?.landmarks),
      towns: named(data?.towns),
    };
  }, [data, placeName]);
  const words = {
    zoomIn: t('places.map.zoomIn'),
    zoomOut: t('places.map.zoomOut'),
    jobs: t('places.map.jobs', { number: '#' }),
    // An import does not record its source, so any metro line may have come from OpenStreetMap.
    credits: [
      t('places.map.townsCredit'),
      ...(places.lines.length > 0 ? [t('places.map.metroCredit')] : []),
    ],
  };

  return <LeafletHost {...props} places={places} words={words} onMove={setLookingAt} />;
}
