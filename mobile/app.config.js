const { version } = require('./package.json');
const english = require('./native-locales/en.json');
const { colors } = require('./src/styles/colors');
const { UNUSED_ANDROID_PERMISSIONS, withoutRemotePush } = require('./unused-permissions');

const APP_ID = 'app.cityjobs.mobile';
const INK = colors.ink;
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: english.android.app_name,
  slug: 'city-jobs',
  scheme: 'cityjobs',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './native-locales/en.json', zh: './native-locales/zh.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Backups would copy the cached résumé and chats to a recipient that the lists do not name.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INK },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Set by the web build only: on a phone, a base would end up in every deep link.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    // First, because the first plugin has the last word.
    withoutRemotePush,
    'expo-router',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ['expo-localization', { supportedLocales: ['en', 'zh'] }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: INK }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INK }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};
