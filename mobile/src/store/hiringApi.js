import { api } from './api';
import { cursorList } from './cursorList';
import { onAnswer } from './onAnswer';

const PENDING_POLL_MS = 30_000;

const createOrChange = (url, { id, ...data }) =>
  id ? { method: 'PATCH', url: `${url}/${id}`, data } : { method: 'POST', url, data };

const jobTags = (_job, _error, { id }) => ['OwnJob', { type: 'Job', id }];

export const hiringApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnCompany: build.query({
      async queryFn(_arg, _api, _options, send) {
        const answer = await send('/companies/mine');
        return answer.error?.status === 404 ? { data: null } : answer;
      },
      providesTags: ['Company'],
    }),
    saveCompany: build.mutation({
      query: (company) => createOrChange('/companies', company),
      // The status screen opens next, and must not show the old status first.
      onQueryStarted: onAnswer((company) =>
        api.util.updateQueryData('getOwnCompany', undefined, () => company),
      ),
      invalidatesTags: ['Company', 'OwnJob', 'Me', 'Applicant', 'Talent'],
    }),
    getOwnJobs: build.infiniteQuery(
      cursorList((params) => ({ url: '/companies/mine/jobs', params }), {
        providesTags: ['OwnJob'],
      }),
    ),
    getOwnJob: build.query({ query: (id) => `/jobs/${id}`, providesTags: ['OwnJob'] }),
    saveOwnJob: build.mutation({
      query: (job) => createOrChange('/jobs', job),
      onQueryStarted: onAnswer((job) => api.util.updateQueryData('getOwnJob', job.id, () => job)),
      invalidatesTags: jobTags,
    }),
    moveOwnJob: build.mutation({
      query: ({ id, move }) => ({ method: 'POST', url: `/jobs/${id}/${move}` }),
      invalidatesTags: jobTags,
    }),
  }),
});

export const {
  useGetOwnJobQuery,
  useGetOwnJobsInfiniteQuery,
  useMoveOwnJobMutation,
  useSaveCompanyMutation,
  useSaveOwnJobMutation,
} = hiringApi;

/** Its data is null before setup. The socket brings a decision; polling covers a blocked socket. */
export function useOwnCompany() {
  const { data } = hiringApi.endpoints.getOwnCompany.useQueryState();
  return hiringApi.useGetOwnCompanyQuery(undefined, {
    pollingInterval: data?.status === 'pending' ? PENDING_POLL_MS : 0,
  });
}
