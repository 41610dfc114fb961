import { View } from 'react-native';
import { useT } from '@/locales';
import { frameOf } from './framing';
import { MapSurface } from './MapSurface';

const NO_PINS = [];
const plain = (place) => (place?.lat == null ? undefined : { lat: place.lat, lng: place.lng });

/** Shows and picks points, all in WGS-84. */
export function PlaceMap({
  center,
  point,
  radiusKm,
  reachKm,
  pins = NO_PINS,
  still,
  label,
  className = 'h-48 rounded-2xl border border-hairline',
  ...rest
}) {
  const t = useT();
  const scene = { center: plain(center), point: plain(point), radiusKm, pins };
  const name = label ?? t('places.map.label');
  return (
    // z-0 keeps the map's own layers under sheets and headers.
    <View
      testID="place-map"
      role={still ? 'img' : undefined}
      aria-label={still ? name : undefined}
      className={`z-0 overflow-hidden bg-land ${className}`}
    >
      <View inert={still} className="flex-1" style={{ pointerEvents: still ? 'none' : 'auto' }}>
        <MapSurface
          {...scene}
          frame={frameOf({ ...scene, reachKm })}
          still={still}
          label={name}
          {...rest}
        />
      </View>
    </View>
  );
}
