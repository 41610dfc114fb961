import * as Location from 'expo-location';
import { readSystemPosition } from './systemPosition';

export const POSITION_WAIT_MS = 8000;
// A browser's prompt can be left unanswered for ever.
export const PERMISSION_WAIT_MS = 30_000;
const POSITION_FRESH_MS = 60_000;
const SLOW = Symbol('slow');

function within(milliseconds, work) {
  let timer;
  const deadline = new Promise((resolve) => {
    timer = setTimeout(resolve, milliseconds, SLOW);
  });
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}

// On Android expo-location needs Play services. Without them it fails or never answers, and its
// settings dialog cannot show.
const readPosition = () =>
  Promise.any([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
      maximumAge: POSITION_FRESH_MS,
    }),
    readSystemPosition({ maximumAge: POSITION_FRESH_MS, timeout: POSITION_WAIT_MS }),
  ]);

/**
 * Gives `{point}` in WGS-84, or `{problem}`: 'refused', 'unavailable' or 'slow'. `explain` runs
 * before the system's own prompt, and resolves to whether the user wants to go on.
 */
export async function findPosition(explain) {
  try {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (status !== 'granted') {
      if (!canAskAgain) return { problem: 'refused' };
      if (status === 'undetermined' && !(await explain())) return { problem: 'refused' };
      const answer = await within(PERMISSION_WAIT_MS, Location.requestForegroundPermissionsAsync());
      if (answer === SLOW) return { problem: 'slow' };
      if (answer.status !== 'granted') return { problem: 'refused' };
    }
    const position = await within(POSITION_WAIT_MS, readPosition());
    if (position === SLOW) return { problem: 'slow' };
    return { point: { lat: position.coords.latitude, lng: position.coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}
