const NO_PERSONAL_DATA = null;

/** Each permission that a phone build declares, and the collected row that explains it. */
export const PERMISSIONS = {
  NSLocationWhenInUseUsageDescription: 'position',
  'android.permission.ACCESS_COARSE_LOCATION': 'position',
  'android.permission.ACCESS_FINE_LOCATION': 'position',

  NSCameraUsageDescription: 'licence',
  NSPhotoLibraryUsageDescription: 'licence',
  'android.permission.CAMERA': 'licence',
  'android.permission.READ_EXTERNAL_STORAGE': 'licence',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'licence',

  'aps-environment': 'notifications',
  'android.permission.POST_NOTIFICATIONS': 'notifications',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'notifications',

  'android.permission.INTERNET': NO_PERSONAL_DATA,
  'android.permission.ACCESS_NETWORK_STATE': NO_PERSONAL_DATA,
  'android.permission.ACCESS_WIFI_STATE': NO_PERSONAL_DATA,
  'android.permission.VIBRATE': NO_PERSONAL_DATA,
};
