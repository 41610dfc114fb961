import { DeviceEventEmitter } from 'react-native';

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

export const permissionsModule = {
  getPermissionsAsync: async () => ({ status: phone.permission }),
  async requestPermissionsAsync() {
    phone.timesAsked += 1;
    phone.permission = phone.answer;
    return { status: phone.permission };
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
