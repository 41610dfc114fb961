import AsyncStorage from '@react-native-async-storage/async-storage';
// The package's index also sets up remote push, which throws in Expo Go on Android.
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import { translate } from '@/locales';

const CHANNEL = 'daily-picks';
const ASKED_KEY = 'cityjobs:notifications-asked';

/** 'granted', 'denied' or 'undetermined'; in a browser, 'unsupported'. */
export async function readNotificationPermission() {
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 and later say 'denied' also before the question was ever put.
  const unasked = status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY));
  return unasked ? 'undetermined' : status;
}

/** After a refusal it asks only with `again`, which is for when the user turns the switch on. */
export async function askNotificationPermission({ again = false } = {}) {
  // Android 13 shows its question only once the app has a channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, {
      name: translate('settings.dailyPicks'),
      importance: AndroidImportance.DEFAULT,
    });
  }
  const status = await readNotificationPermission();
  if (status === 'granted' || (status === 'denied' && !again)) return status;
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  return (await requestPermissionsAsync()).status;
}

export const scheduleNotification = ({ id, at, title, body }) =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });

export const cancelScheduledNotifications = () => cancelAllScheduledNotificationsAsync();

export const dismissShownNotifications = () => dismissAllNotificationsAsync();

/** Also reports the tap that started the app. Returns the function that stops listening. */
export function onNotificationTap(handler) {
  const report = ({ notification }) => {
    clearLastNotificationResponse();
    handler({ id: notification.request.identifier });
  };
  const launchTap = getLastNotificationResponse();
  if (launchTap) report(launchTap);
  const subscription = addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
