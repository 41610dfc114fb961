import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { CITIES } from '@domain/cities/index.js';
import { distanceKm } from '@domain/distance.js';
import { frameOf } from '@/components/map/framing';
import { NativeMap } from '@/components/map/NativeMap';
import { fromMapCoordinate, toMapCoordinate } from '@/utils/datum';

const metresBetween = (a, b) => distanceKm(a, b) * 1000;
const asPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const shiftOf = (point) => metresBetween(point, asPoint(toMapCoordinate(point)));

test('every mainland city is shifted for the map, and comes back to within a metre', () => {
  // Sansha lies far out at sea, beyond the outline.
  const cities = CITIES.filter(({ name }) => name !== '三沙');
  const unshifted = cities.filter((city) => shiftOf(city) < 10);
  const drifted = cities.filter(
    (city) => metresBetween(city, fromMapCoordinate(toMapCoordinate(city))) > 1,
  );
  expect({ unshifted, drifted }).toEqual({ unshifted: [], drifted: [] });
});

test.each([
  ['Luohu', 22.535, 114.113],
  ['Shekou', 22.48, 113.915],
  ['Gongbei', 22.222, 113.548],
])('%s, at the border, is shifted', (_name, lat, lng) => {
  expect(shiftOf({ lat, lng })).toBeGreaterThan(100);
});

test.each([
  ['Hong Kong', 22.28, 114.16],
  ['Sheung Shui', 22.5, 114.128],
  ['Macao', 22.19, 113.545],
  ['Taipei', 25.03, 121.56],
  ['Seoul', 37.57, 126.98],
  ['Hanoi', 21.03, 105.85],
  ['Ulaanbaatar', 47.92, 106.92],
])('%s is left as it is', (_name, lat, lng) => {
  expect(toMapCoordinate({ lat, lng })).toEqual({ latitude: lat, longitude: lng });
  expect(fromMapCoordinate({ latitude: lat, longitude: lng })).toEqual({ lat, lng });
});

test('the native map draws in GCJ-02 and reports a tap in WGS-84', () => {
  const point = { lat: 39.915, lng: 116.404 };
  const shifted = { lat: 39.916404, lng: 116.410244 };
  const scene = { center: point, point, radiusKm: 3, pins: [{ id: 'a', label: '¥200', ...point }] };
  const onPick = jest.fn();
  render(<NativeMap {...scene} frame={frameOf(scene)} onPick={onPick} />);

  // The stand-in draws the map, its circle and its markers with one component.
  const parts = screen.UNSAFE_getAllByType(MapView);
  const drawn = parts.map(({ props }) => props.initialRegion ?? props.center ?? props.coordinate);
  expect(drawn.map((one) => Math.round(metresBetween(asPoint(one), shifted)))).toEqual([
    0, 0, 0, 0,
  ]);

  fireEvent(parts[0], 'press', { nativeEvent: { coordinate: drawn[0] } });
  expect(metresBetween(onPick.mock.calls[0][0], point)).toBeLessThan(1);
});
