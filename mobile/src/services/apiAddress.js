import Constants from 'expo-constants';

/** A built app is told its server; in development the API runs beside Expo's own server. */
export function apiAddress() {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');

  const expoServer = Constants.expoConfig?.hostUri;
  if (!expoServer) throw new Error('Set EXPO_PUBLIC_API_URL when building the app.');
  const { hostname } = new URL(`http://${expoServer}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
