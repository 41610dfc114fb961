import { createSlice } from '@reduxjs/toolkit';
import { selectUser, signedIn } from './session';

/** The version accepted on this device, and the lists as last seen, for reading offline. */
export const consentSlice = createSlice({
  name: 'consent',
  initialState: { version: null, lists: null },
  reducers: {
    listsAccepted(state, { payload: version }) {
      state.version = version;
    },
    listsReceived(state, { payload: lists }) {
      state.lists = lists;
    },
  },
  extraReducers: (builder) =>
    // On iOS a session outlives a reinstall, and with it the acceptance.
    builder.addCase(signedIn, (state, { payload: user }) => {
      state.version ??= user.privacyAcceptedVersion;
    }),
});

export const { listsAccepted, listsReceived } = consentSlice.actions;

export const selectDeviceVersion = (state) => state.consent.version;
export const selectKeptLists = (state) => state.consent.lists;

/** Until this is true no screen is mounted, and the app asks the server for nothing but the lists. */
export const selectHasConsented = (state) =>
  Boolean(selectDeviceVersion(state) ?? selectUser(state)?.privacyAcceptedVersion);
