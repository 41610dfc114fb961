import { api } from './api';
import { cursorList } from './cursorList';

// No socket frame tells a reviewer of new work.
const POLLED = { pollingInterval: 30_000 };
const providesTags = ['Review'];

// Reports have no submission time; they wait from when they were made.
const placeInQueue = (item) => `${item.submittedAt ?? item.createdAt} ${item.id}`;

/**
 * The id of what waits behind `after`, else of the oldest, else null. Going on from `after` keeps
 * an item that was skipped from coming straight back.
 */
async function findNext({ kind, flagged, after }, _api, _options, send) {
  let oldest;
  let cursor;
  do {
    const { data, error } = await send({ url: `/review/${kind}`, params: { flagged, cursor } });
    if (error) return { error };
    const others = data.items.filter(({ id }) => id !== after.id);
    const next = others.find((item) => placeInQueue(item) > placeInQueue(after));
    if (next) return { data: next.id };
    oldest ??= others[0];
    cursor = data.nextCursor;
  } while (cursor);
  return { data: oldest?.id ?? null };
}

/** `kind` is companies, jobs or reports. */
const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWaitingCounts: build.query({ query: () => '/review/counts', providesTags }),
    getWaiting: build.infiniteQuery(
      cursorList(({ kind, flagged }) => ({ url: `/review/${kind}`, params: { flagged } }), {
        providesTags,
        // The counts stand beside the list, so the two are refreshed together.
        onQueryStarted(_arg, { dispatch }) {
          const once = { subscribe: false, forceRefetch: true };
          dispatch(reviewApi.endpoints.getWaitingCounts.initiate(undefined, once));
        },
      }),
    ),
    getReviewItem: build.query({
      query: ({ kind, id }) => `/review/${kind}/${encodeURIComponent(id)}`,
      providesTags,
      keepUnusedDataFor: 0,
    }),
    getDirectory: build.infiniteQuery(
      cursorList((params) => ({ url: '/review/directory', params }), { providesTags }),
    ),
    getCompanyHistory: build.infiniteQuery(
      cursorList((id) => `/review/companies/${id}/history`, { providesTags }),
    ),
    findNextWaiting: build.mutation({ queryFn: findNext }),
    decide: build.mutation({
      query: ({ kind, id, decision, ...data }) => ({
        method: 'POST',
        url: `/review/${kind}/${id}/${decision}`,
        data,
      }),
      // Also after a refusal, which is what reloads a stale item.
      invalidatesTags: ['Review'],
    }),
  }),
});

export const {
  useDecideMutation,
  useFindNextWaitingMutation,
  useGetCompanyHistoryInfiniteQuery,
  useGetDirectoryInfiniteQuery,
  useGetReviewItemQuery,
} = reviewApi;

export const useWaitingCounts = () => reviewApi.useGetWaitingCountsQuery(undefined, POLLED).data;
export const useWaitingList = (filter) => reviewApi.useGetWaitingInfiniteQuery(filter, POLLED);
