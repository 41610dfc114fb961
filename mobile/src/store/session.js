import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Who is signed in. The tokens stay out of the store, in services/credentials. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, acceptanceRequired: false, nextPath: null },
  reducers: {
    signedIn(state, { payload: user }) {
      state.user = user;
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
  signedIn,
  signedOut,
  userUpdated,
  acceptanceDemanded,
  acceptanceGiven,
  nextPathSet,
} = sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectAcceptanceRequired = (state) => state.session.acceptanceRequired;
export const selectNextPath = (state) => state.session.nextPath;

export const useUser = () => useSelector(selectUser);
