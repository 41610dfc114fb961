import { log } from './log';
import { deleteSecret, readSecret, writeSecret } from './secureStorage';

const KEY = 'cityjobs.session';

/** `{accessToken, refreshToken, issuedAt, user}`, or null when signed out. */
let credentials = null;

const reportFailure = (error) => log.warn('The secure store failed:', error.message);

export const getCredentials = () => credentials;

/** A store that cannot be read, as after a change of the phone's lock, means signing in again. */
export async function loadCredentials() {
  credentials = (await readSecret(KEY).then(JSON.parse).catch(reportFailure)) ?? null;
  return credentials;
}

function keep(next) {
  credentials = next;
  return writeSecret(KEY, JSON.stringify(next)).catch(reportFailure);
}

/** Ages are counted on this device's clock, which may differ from the server's. */
export const saveCredentials = ({ accessToken, refreshToken, user }) =>
  keep({ accessToken, refreshToken, user, issuedAt: Date.now() });

export const saveCredentialsUser = (user) => credentials && keep({ ...credentials, user });

export function clearCredentials() {
  credentials = null;
  return deleteSecret(KEY).catch(reportFailure);
}
