import Constants from 'expo-constants';
import { DrawnMap } from './DrawnMap';
import { NativeMap } from './NativeMap';

// Without a key Google's map crashes, and most phones in China could not show it anyway.
export const MapSurface = Constants.expoConfig?.extra?.hasGoogleMapsKey ? NativeMap : DrawnMap;
