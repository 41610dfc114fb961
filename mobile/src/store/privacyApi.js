import { useSelector } from 'react-redux';
import { api, refetchAll } from './api';
import { listsReceived, selectKeptLists } from './consent';
import { cursorList } from './cursorList';
import { onAnswer } from './onAnswer';
import { userUpdated } from './session';
import { privacyAccepted } from './sessionActions';

// Both languages at once, so that switching language needs no network.
const listsRequest = (version) => ({ url: '/privacy', params: { languages: 'both', version } });

const accountRestored = (user) => (dispatch) => {
  dispatch(userUpdated(user));
  dispatch(refetchAll());
};

export const privacyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentLists: build.query({
      query: () => listsRequest(),
      providesTags: ['Privacy'],
      onQueryStarted: onAnswer(listsReceived),
    }),
    getListsVersion: build.query({ query: listsRequest }),
    acceptLists: build.mutation({
      query: (version) => ({ method: 'POST', url: '/privacy/accept', data: { version } }),
      onQueryStarted: onAnswer((_user, version) => privacyAccepted(version)),
      invalidatesTags: (_user, error) => (error?.status === 409 ? ['Privacy'] : []),
    }),
    getMyData: build.query({
      query: (key) => `/me/data/${encodeURIComponent(key)}`,
      // Every kind of write can change it, so it is read afresh each time it is opened.
      keepUnusedDataFor: 0,
    }),
    getDisclosures: build.infiniteQuery(
      cursorList(() => '/me/disclosures', { keepUnusedDataFor: 0 }),
    ),
    deleteAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    restoreAccount: build.mutation({
      query: () => ({ method: 'POST', url: '/me/restore' }),
      onQueryStarted: onAnswer(accountRestored),
    }),
  }),
});

export const {
  useGetListsVersionQuery,
  useAcceptListsMutation,
  useGetMyDataQuery,
  useGetDisclosuresInfiniteQuery,
  useDeleteAccountMutation,
  useRestoreAccountMutation,
} = privacyApi;

/** A query for the current lists that answers with the kept copy until the server does. */
export function useCurrentLists() {
  const query = privacyApi.useGetCurrentListsQuery();
  const kept = useSelector(selectKeptLists);
  return { ...query, currentData: query.currentData ?? kept ?? undefined };
}
