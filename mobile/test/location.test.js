import Geolocation from '@react-native-community/geolocation';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { findPosition, PERMISSION_WAIT_MS, POSITION_WAIT_MS } from '@/services/location';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const point = { lat: 31.23, lng: 121.47 };
const never = () => new Promise(() => {});
const agree = async () => true;
const permissionIs = (status, canAskAgain = true) =>
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: point.lat, longitude: point.lng } });
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) => failed({ code: 2 }));
  permissionIs('undetermined');
});
afterEach(() => jest.useRealTimers());

test('gives the position once the reason is accepted and the system allows it', async () => {
  expect(await findPosition(agree)).toEqual({ point });
});

test('does not explain or ask again when already allowed', async () => {
  permissionIs('granted');
  expect(await findPosition(never)).toEqual({ point });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('declining the reason shows no system prompt', async () => {
  expect(await findPosition(async () => false)).toEqual({ problem: 'refused' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal, now or for good, reads no position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await findPosition(agree)).toEqual({ problem: 'refused' });
  permissionIs('denied', false);
  expect(await findPosition(agree)).toEqual({ problem: 'refused' });
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a provider that fails is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('SERVICE_INVALID'));
  expect(await findPosition(agree)).toEqual({ problem: 'unavailable' });
});

test.each([
  ['fail', () => Promise.reject(new Error('SERVICE_INVALID')), 'unavailable'],
  ['never answer', never, 'slow'],
])(
  'when Play services %s, only Android has its own service to ask',
  async (_name, play, problem) => {
    Location.getCurrentPositionAsync.mockImplementation(play);
    Geolocation.getCurrentPosition.mockImplementation((found) =>
      found({ coords: { latitude: point.lat, longitude: point.lng } }),
    );
    const outcome = findPosition(agree);
    await jest.advanceTimersByTimeAsync(POSITION_WAIT_MS);
    expect(await outcome).toEqual(Platform.OS === 'android' ? { point } : { problem });
  },
);

test.each([
  ['a position', Location.getCurrentPositionAsync, POSITION_WAIT_MS],
  ['a prompt', Location.requestForegroundPermissionsAsync, PERMISSION_WAIT_MS],
])('%s that never comes back ends as slow', async (_name, call, waitMs) => {
  call.mockImplementation(never);
  const outcome = findPosition(agree);
  await jest.advanceTimersByTimeAsync(waitMs);
  expect(await outcome).toEqual({ problem: 'slow' });
});
