const { withEntitlementsPlist } = require('expo/config-plugins');

/** What the libraries declare for features that the app does not use. */
exports.UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // The system's picker hands over the one photo.
  'android.permission.READ_EXTERNAL_STORAGE',
  // With it, NetInfo reads the Wi-Fi network's name and address at launch, before any consent.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, for secrets behind a fingerprint.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications, for remote push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The digest is local, and a free Apple account cannot sign an app that asks for remote push. */
exports.withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
