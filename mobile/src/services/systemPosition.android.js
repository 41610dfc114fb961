import { isRunningInExpoGo } from 'expo';

/** Asks Android's own location service, which answers on phones without Play services. */
export function readSystemPosition(options) {
  return new Promise((resolve, reject) => {
    if (isRunningInExpoGo()) throw new Error('Expo Go lacks this native module');
    const { default: Geolocation } = require('@react-native-community/geolocation');
    Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });
    Geolocation.getCurrentPosition(resolve, reject, options);
  });
}
