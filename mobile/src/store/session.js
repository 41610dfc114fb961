import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Who is signed in. The tokens stay out of the store, in services/credentials. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, acceptanceRequired: false, nextPath: null, sentCode: null },
  reducers: {
    /** Kept here, and not in the code screen's address, so that the number stays out of history. */
    codeSent(state, { payload: { phone, at } }) {
      state.sentCode = { phone, at };
    },
    signedIn(state, { payload: user }) {
      state.user = user;
      state.sentCode = null;
    },
    signedOut: () => sessionSlice.getInitialState(),
    /** Takes a whole user record, or the fields that changed. */
    userUpdated(state, { payload: changes }) {
      if (state.user) Object.assign(state.user, changes);
    },
    acceptanceDemanded(state) {
      state.acceptanceRequired = true;
    },
    acceptanceGiven(state, { payload: version }) {
      state.acceptanceRequired = false;
      if (state.user) state.user.privacyAcceptedVersion = version;
    },
    /** The screen to open once there is a user with a role. */
    nextPathSet(state, { payload: path }) {
      state.nextPath = path;
    },
  },
});

export const {
  codeSent,
  signedIn,
  signedOut,
  userUpdated,
  acceptanceDemanded,
  acceptanceGiven,
  nextPathSet,
} = sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectAcceptanceRequired = (state) => state.session.acceptanceRequired;
export const selectSentCode = (state) => state.session.sentCode;
export const selectNextPath = (state) => state.session.nextPath;

export const useUser = () => useSelector(selectUser);
