import { describeError } from '@domain/errors/index.js';
import axios, { isCancel } from 'axios';
import { getLanguage } from '@/locales';
import { apiAddress } from './apiAddress';
import { getCredentials, saveCredentials } from './credentials';

const TIMEOUT_MS = 12_000;
const TOKEN_FRESH_MS = 10 * 60_000;

const listeners = new Set();
let renewal = null;

/**
 * Tells `listener` how each call went: `{error}` (undefined on success) for every one, and
 * `{sessionEnded: true}` when the server will not renew the session.
 */
export function observeRequests(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const announce = (outcome) => listeners.forEach((listener) => listener(outcome));

const localError = (status, reason) => ({
  status,
  reason,
  message: describeError(reason, getLanguage()),
});

/** A plain object, so that it can be kept in the store. */
function toApiError({ response }) {
  if (response?.data?.reason) return { ...response.data, status: response.status };
  // An answer that is not in the API's shape came from a proxy on the way.
  if (response?.status === 413) return localError(413, 'body_too_large');
  return localError(0, 'unreachable');
}

async function send({ headers, data: body, ...config }, token) {
  const baseURL = apiAddress();
  try {
    const { data } = await axios.request({
      baseURL,
      allowAbsoluteUrls: false,
      timeout: TIMEOUT_MS,
      // Without a body, axios labels a write as a form on phones, which the server refuses.
      data: body ?? (/^(post|put|patch)$/i.test(config.method) ? {} : undefined),
      ...config,
      headers: {
        'Accept-Language': getLanguage(),
        Authorization: token ? `Bearer ${token}` : undefined,
        ...headers,
      },
    });
    announce({});
    return data;
  } catch (failure) {
    if (isCancel(failure)) throw { ...localError(0, 'unreachable'), reason: 'cancelled' };
    const error = toApiError(failure);
    announce({ error });
    throw error;
  }
}

async function renew(refreshToken) {
  const isCurrent = () => getCredentials()?.refreshToken === refreshToken;
  try {
    const session = await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
    if (!isCurrent()) throw localError(401, 'not_signed_in');
    await saveCredentials(session);
    return session.accessToken;
  } catch (error) {
    if (error.status === 401 && isCurrent()) announce({ sessionEnded: true });
    throw error;
  }
}

/** A token to use in place of one that was refused. Callers that ask together share one refresh. */
export async function replaceAccessToken(refusedToken) {
  const credentials = getCredentials();
  if (!credentials) throw localError(401, 'not_signed_in');
  if (credentials.accessToken !== refusedToken) return credentials.accessToken;
  renewal ??= renew(credentials.refreshToken).finally(() => {
    renewal = null;
  });
  return renewal;
}

/** A token with minutes left to run, for uses that cannot see a 401: the socket and images. */
export async function getFreshAccessToken() {
  const { accessToken, issuedAt } = getCredentials() ?? {};
  return Date.now() - issuedAt < TOKEN_FRESH_MS ? accessToken : replaceAccessToken(accessToken);
}

/**
 * Calls the API with an axios config and returns the body. Throws
 * `{status, reason, message, fields?, retryAfterSeconds?}`. Only a call refused with 401, which
 * therefore did nothing, is ever sent again.
 */
export async function request(config) {
  const sender = getCredentials();
  try {
    return await send(config, sender?.accessToken);
  } catch (error) {
    const sameAccount = sender && sender.user.id === getCredentials()?.user.id;
    if (error.status !== 401 || !sameAccount) throw error;
    return send(config, await replaceAccessToken(sender.accessToken));
  }
}

export const socketAddress = (token) =>
  `${apiAddress().replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;

/** A `source` for expo-image, for a path that only a signed-in user may read. */
export const authorisedImageSource = async (path) => ({
  uri: apiAddress() + path,
  headers: { Authorization: `Bearer ${await getFreshAccessToken()}` },
});
