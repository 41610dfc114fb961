import { DeviceEventEmitter, Platform } from 'react-native';

/** The phone's side of expo-notifications, so that the package's own JavaScript runs in tests. */
export const phone = {
  reset() {
    Object.assign(phone, {
      permission: 'undetermined',
      /** What the user answers when asked. */
      answer: 'granted',
      timesAsked: 0,
      scheduled: new Map(),
      lastTap: null,
    });
  },

  tap(identifier) {
    phone.lastTap = { notification: { request: { identifier, content: {} } } };
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', phone.lastTap);
  },
};

// As in the module's Kotlin source, Android 13 reports a question not yet put as a refusal.
// It allows one more question after a first refusal.
const reportedPermission = () =>
  Platform.OS === 'android'
    ? {
        status: phone.permission === 'granted' ? 'granted' : 'denied',
        canAskAgain: phone.permission !== 'denied' || phone.timesAsked === 1,
      }
    : { status: phone.permission, canAskAgain: phone.permission !== 'denied' };

export const permissionsModule = {
  getPermissionsAsync: async () => reportedPermission(),
  async requestPermissionsAsync() {
    phone.timesAsked += 1;
    phone.permission = phone.answer;
    return reportedPermission();
  },
};

export const schedulerModule = {
  scheduleNotificationAsync: async (id, content, trigger) =>
    void phone.scheduled.set(id, { content, trigger }),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
};

export const emitterModule = {
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse() {
    phone.lastTap = null;
  },
};
