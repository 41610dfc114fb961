import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { translate } from '@/locales';
import {
  askNotificationPermission,
  cancelScheduledNotifications,
  dismissShownNotifications,
  onNotificationTap,
  readNotificationPermission,
  scheduleNotification,
} from './notifications';

const DIGEST_HOUR = 9;
const MORNINGS_AHEAD = 3;
const LOCAL_TOKEN = 'local';

// The phone does not say when it showed a notification, so the times that were scheduled are kept.
const PLAN_KEY = 'cityjobs:digest';
const readPlan = async () => JSON.parse(await AsyncStorage.getItem(PLAN_KEY)) ?? { planned: [] };

const dayOf = (date) => formatISO(date, { representation: 'date' });

// The phone has one schedule, so all gateways share one queue of changes to it.
let lastChange = Promise.resolve();

/** `lastShown` matters after a clock goes back, when the same day's 09:00 comes round again. */
function nextMornings(now, lastShown) {
  return Array.from({ length: MORNINGS_AHEAD + 1 }, (_, days) =>
    setHours(startOfDay(addDays(now, days)), DIGEST_HOUR),
  )
    .filter((morning) => morning > now && dayOf(morning) !== lastShown?.day)
    .slice(0, MORNINGS_AHEAD);
}

/** Only the first morning names a job: by the later ones it may have been filled. */
const digestText = (picks, isFirst) =>
  isFirst
    ? translate('settings.digest.first', { count: picks.length, title: picks[0].title })
    : translate('settings.digest.later');

/**
 * The PushGateway that needs no vendor: the phone itself shows the 09:00 digest.
 * `readPicks()` gives today's picks, and `recordDigest(isoTime)` tells the server of one shown.
 */
export function createLocalPushGateway({ readPicks, recordDigest }) {
  async function planDigests() {
    if ((await readNotificationPermission()) !== 'granted') return cancelDigests();
    // Read first: if the API cannot be reached, the mornings already planned stay.
    const picks = await readPicks();
    const now = new Date();
    const plan = await readPlan();
    const newlyShown = plan.planned.findLast(({ at }) => new Date(at) <= now);
    if (newlyShown) await recordDigest(newlyShown.at);
    const lastShown = newlyShown ?? plan.lastShown;
    const mornings = picks.length > 0 ? nextMornings(now, lastShown) : [];

    await cancelScheduledNotifications();
    for (const [index, at] of mornings.entries()) {
      await scheduleNotification({
        id: `digest-${dayOf(at)}`,
        at,
        title: translate('settings.digest.title'),
        body: digestText(picks, index === 0),
      });
    }
    const planned = mornings.map((at) => ({ at, day: dayOf(at) }));
    await AsyncStorage.setItem(PLAN_KEY, JSON.stringify({ lastShown, planned }));
  }

  async function cancelDigests() {
    await cancelScheduledNotifications();
    await dismissShownNotifications();
    await AsyncStorage.removeItem(PLAN_KEY);
  }

  return {
    /** A token if notifications are allowed, else null. The user is asked once. */
    register: async () => ((await askNotificationPermission()) === 'granted' ? LOCAL_TOKEN : null),

    /** Calls `handler` when a digest is tapped. Returns the function that stops it. */
    onReceive: onNotificationTap,

    /** Each call with true plans the coming mornings afresh. Calls take effect in the order made. */
    setEnabled(enabled) {
      const change = enabled ? planDigests : cancelDigests;
      lastChange = lastChange.then(change, change);
      return lastChange;
    },
  };
}
