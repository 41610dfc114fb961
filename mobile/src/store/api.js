import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from '@/services/http';
import { selectIsOnline } from './connectivity';
import { findOfflineAnswer, rememberAnswer } from './offlineCache';

/** An endpoint's `query` returns a path, or an axios config such as `{method, url, params, data}`. */
async function baseQuery(query, { endpoint, signal, dispatch, getState }) {
  const config = typeof query === 'string' ? { url: query } : query;
  const offlineAnswer = () => findOfflineAnswer(getState(), endpoint, config);

  const known = !selectIsOnline(getState()) && offlineAnswer();
  if (known) return { data: known };

  try {
    const data = await request({ signal, ...config });
    dispatch(rememberAnswer(endpoint, config, data));
    return { data };
  } catch (error) {
    const data = error.reason === 'unreachable' && offlineAnswer();
    return data ? { data } : { error };
  }
}

/** Each resource adds its own endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  tagTypes: [
    'Applicant',
    'Application',
    'Company',
    'Conversation',
    'Job',
    'JobList',
    'Me',
    'OwnJob',
    'Picks',
    'Place',
    'Privacy',
    'Report',
    'Resume',
    'Review',
    'Saved',
    'Talent',
  ],
  endpoints: () => ({}),
});

/** Asks again for everything that a screen is showing, and forgets the rest. */
export const refetchAll = () => api.internalActions.onOnline();
