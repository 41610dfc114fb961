import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { fromMapCoordinate, toMapCoordinate } from '@/utils/datum';
import { groupPins, middleOf } from './framing';

const atOneAddress = (a, b) => a.lat === b.lat && a.lng === b.lng;

/** The phone's own map. Every coordinate changes datum on its way in or out, here and only here. */
export function NativeMap({
  frame,
  center,
  radiusKm,
  point,
  pins,
  selectedId,
  onPinPress,
  onPick,
  still,
}) {
  const t = useT();
  const map = useRef(null);
  const { south, west, north, east } = frame;
  const region = useMemo(
    () => ({
      ...toMapCoordinate(middleOf({ south, west, north, east })),
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    }),
    [south, west, north, east],
  );
  useEffect(() => {
    map.current?.animateToRegion(region);
  }, [region]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={(event) => onPick?.(fromMapCoordinate(event.nativeEvent.coordinate))}
    >
      {center && radiusKm > 0 && (
        <Circle
          center={toMapCoordinate(center)}
          radius={radiusKm * 1000}
          strokeColor={colors.link}
          fillColor={`${colors.link}14`}
        />
      )}
      {point && <Marker coordinate={toMapCoordinate(point)} pinColor={colors.danger} />}
      {groupPins(pins, atOneAddress).map(({ first, ids }) => {
        const selected = ids.includes(selectedId);
        return (
          <Marker
            key={first.id}
            coordinate={toMapCoordinate(first)}
            zIndex={selected ? 2 : 1}
            onPress={() => onPinPress?.(first.id, ids)}
          >
            <View
              className={`rounded-full border border-white px-2.5 py-1.5 ${selected ? 'bg-pay' : 'bg-ink'}`}
            >
              <Text className="text-xs font-bold text-white">
                {ids.length > 1
                  ? t('places.map.jobs', { number: ids.length })
                  : (first.label ?? first.title)}
              </Text>
            </View>
          </Marker>
        );
      })}
    </MapView>
  );
}
