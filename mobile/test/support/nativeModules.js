// Only what needs a phone is replaced, with each package's own stand-in where it has one.
import 'react-native-gesture-handler/jestSetup';

global.WebSocket = require('ws');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MapPart extends Component {
    animateToRegion() {}
    fitToCoordinates() {}
    render() {
      return this.props.children ?? null;
    }
  }
  return {
    __esModule: true,
    default: MapPart,
    Circle: MapPart,
    Marker: MapPart,
    Polyline: MapPart,
  };
});

jest.mock('@react-native-community/geolocation', () => ({
  __esModule: true,
  default: { setRNConfiguration: jest.fn(), getCurrentPosition: jest.fn() },
}));
jest.mock('expo-image', () => ({
  Image({ onLoad }) {
    require('react').useEffect(() => void onLoad?.(), [onLoad]);
    return null;
  },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'file:///app' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./phoneNotifications').permissionsModule,
);
jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => require('./phoneNotifications').schedulerModule,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => require('./phoneNotifications').emitterModule,
);
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissAllNotificationsAsync: async () => {},
}));
