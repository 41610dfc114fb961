import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { connectivitySlice } from './connectivity';
import { ACCOUNT_SLICES, DEVICE_SLICES, persistChanges, slicesRestored } from './persistence';
import { searchCriteriaSlice } from './searchState';
import { sessionSlice, signedOut } from './session';

const combined = combineSlices(
  api,
  sessionSlice,
  connectivitySlice,
  searchCriteriaSlice,
  ...DEVICE_SLICES,
  ...ACCOUNT_SLICES,
);

// Search criteria may hold a position, so they are the account's but are never written to storage.
const blankAccount = () =>
  Object.fromEntries(
    [...ACCOUNT_SLICES, searchCriteriaSlice].map((slice) => [slice.name, slice.getInitialState()]),
  );

function reducer(state, action) {
  if (slicesRestored.match(action)) return combined({ ...state, ...action.payload }, action);
  if (signedOut.match(action)) return combined({ ...state, ...blankAccount() }, action);
  return combined(state, action);
}

export const createStore = () =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      // Both checks walk every loaded list on every action, which slows a phone in development.
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        persistChanges,
      ),
  });
