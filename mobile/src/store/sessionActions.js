import { clearCredentials, saveCredentials } from '@/services/credentials';
import { request } from '@/services/http';
import { api, refetchAll } from './api';
import { pushGatewayFor } from './digest';
import { eraseAccount, restoreAccount } from './persistence';
import { acceptanceGiven, selectUser, signedIn, signedOut } from './session';

const LOGOUT_TIMEOUT_MS = 3000;

export const openAccount = (user) => async (dispatch) => {
  await dispatch(restoreAccount(user.id));
  dispatch(signedIn(user));
};

export const startSession = (session) => async (dispatch) => {
  await saveCredentials(session);
  await dispatch(openAccount(session.user));
};

/** Removes the account's tokens and data from this device, without telling the server. */
export const forgetSession = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  if (!user) return;
  const cleared = clearCredentials();
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
  await Promise.all([cleared, eraseAccount(user.id), pushGatewayFor(dispatch).setEnabled(false)]);
};

/** Works offline too: a session whose tokens are gone cannot be used, and runs out by itself. */
export const signOut = () => async (dispatch) => {
  await request({ method: 'POST', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS }).catch(
    () => {},
  );
  await dispatch(forgetSession());
};

/** For when the server has recorded the acceptance: the screens that it refused load again. */
export const privacyAccepted = (version) => (dispatch) => {
  dispatch(acceptanceGiven(version));
  dispatch(refetchAll());
};
