import { deviceLanguage, getLanguage, setLanguage } from '@/locales';
import { getCredentials, loadCredentials, saveCredentialsUser } from '@/services/credentials';
import { observeRequests } from '@/services/http';
import { refetchAll } from './api';
import { restoreDevice } from './persistence';
import { selectChosenLanguage } from './preferences';
import { acceptanceDemanded, selectUser, userUpdated } from './session';
import { forgetSession, openAccount } from './sessionActions';
import { watchConnection } from './watchConnection';

/** Reads what the last run left on the device. It needs no network. */
export const restoreLastRun = () => async (dispatch) => {
  const [credentials] = await Promise.all([loadCredentials(), dispatch(restoreDevice())]);
  if (credentials) await dispatch(openAccount(credentials.user));
};

const followRefusals = ({ dispatch }) =>
  observeRequests(({ error, sessionEnded }) => {
    if (sessionEnded) dispatch(forgetSession());
    if (error?.reason === 'privacy_acceptance_required') dispatch(acceptanceDemanded());
    if (error?.reason === 'account_deleted') dispatch(userUpdated({ deleted: true }));
  });

/** The user record is kept with the tokens, so that a start without network knows the role. */
const keepUser = ({ subscribe, getState }) =>
  subscribe(() => {
    const user = selectUser(getState());
    const kept = getCredentials()?.user;
    if (user && user !== kept && user.id === kept?.id) saveCredentialsUser(user);
  });

function followLanguage({ subscribe, dispatch, getState }) {
  const fallback = deviceLanguage();
  return subscribe(() => {
    const language = selectChosenLanguage(getState()) ?? fallback;
    if (language === getLanguage()) return;
    setLanguage(language);
    // The server words its errors and the privacy lists in the request's language.
    dispatch(refetchAll());
  });
}

/** Ties the store to the services, and returns the function that unties it. */
export function connectStore(store) {
  const stops = [followRefusals, keepUser, followLanguage, watchConnection].map((tie) =>
    tie(store),
  );
  return () => stops.forEach((stop) => stop());
}
