import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction } from '@reduxjs/toolkit';
import { log } from '@/services/log';
import { consentSlice } from './consent';
import { draftsSlice } from './drafts';
import { offlineCacheSlice } from './offlineCache';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { searchStateSlice } from './searchState';
import { selectUser } from './session';

// The outbox and drafts hold text that exists nowhere else. So when a kept slice changes shape, raise
// this and convert the older format in `readSlice`; test/storedData.test.jsx opens each one.
const VERSION = 1;
const DEVICE = 'device';

export const DEVICE_SLICES = [consentSlice, preferencesSlice];
export const ACCOUNT_SLICES = [draftsSlice, offlineCacheSlice, outboxSlice, searchStateSlice];

/** Carries `{sliceName: state}` for the slices that were found in storage. */
export const slicesRestored = createAction('persistence/slicesRestored');

const keyOf = (owner, slice) => `cityjobs:${owner}:${slice.name}`;

const reportFailure = (error) => log.warn('Device storage failed:', error.name);

async function readSlice(owner, slice) {
  const kept = await AsyncStorage.getItem(keyOf(owner, slice))
    .then(JSON.parse)
    .catch(reportFailure);
  return kept?.version === VERSION ? [[slice.name, kept.state]] : [];
}

const restore = (owner, slices) => async (dispatch) => {
  const found = await Promise.all(slices.map((slice) => readSlice(owner, slice)));
  dispatch(slicesRestored(Object.fromEntries(found.flat())));
};

export const restoreDevice = () => restore(DEVICE, DEVICE_SLICES);
export const restoreAccount = (userId) => restore(userId, ACCOUNT_SLICES);

export const eraseAccount = (userId) =>
  AsyncStorage.multiRemove(ACCOUNT_SLICES.map((slice) => keyOf(userId, slice))).catch(
    reportFailure,
  );

/** Writes each kept slice as soon as it changes, an account's under that account's id. */
export const persistChanges = (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  if (slicesRestored.match(action)) return result;

  const after = store.getState();
  const write = (owner, slice) => {
    const state = after[slice.name];
    if (state === before[slice.name]) return;
    const text = JSON.stringify({ version: VERSION, state });
    AsyncStorage.setItem(keyOf(owner, slice), text).catch(reportFailure);
  };

  DEVICE_SLICES.forEach((slice) => write(DEVICE, slice));
  const user = selectUser(after);
  if (user) ACCOUNT_SLICES.forEach((slice) => write(user.id, slice));
  return result;
};
