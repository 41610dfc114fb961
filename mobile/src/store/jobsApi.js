import { api } from './api';
import { cursorList } from './cursorList';

export const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchJobs: build.infiniteQuery(
      cursorList((params) => ({ url: '/jobs/search', params }), {
        providesTags: ['JobList', 'Place'],
      }),
    ),
    getPicks: build.query({ query: () => '/jobs/picks', providesTags: ['Picks'] }),
    getJob: build.query({
      query: (id) => `/jobs/${id}`,
      providesTags: (_job, _error, id) => [{ type: 'Job', id }],
    }),
    getSavedJobs: build.infiniteQuery(cursorList(() => '/saved-jobs', { providesTags: ['Saved'] })),
    setJobSaved: build.mutation({
      query: ({ id, saved }) => ({ method: saved ? 'PUT' : 'DELETE', url: `/jobs/${id}/save` }),
      // The job is patched, not fetched again: one that has ended is gone once it is unsaved.
      async onQueryStarted({ id, saved }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          jobsApi.util.updateQueryData('getJob', id, (job) => ({ ...job, saved })),
        );
        await queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Saved'],
    }),
    getCompanyProfile: build.query({
      query: (id) => `/companies/${id}/profile`,
      providesTags: ['JobList'],
    }),
    getCompanyJobs: build.infiniteQuery(
      cursorList((id) => `/companies/${id}/jobs`, { providesTags: ['JobList'] }),
    ),
    reportJob: build.mutation({ query: (data) => ({ method: 'POST', url: '/reports', data }) }),
  }),
});

const WHOLE_JOB_LISTS = ['getPicks', 'getSavedJobs', 'getCompanyJobs'];

/** The job as a loaded list holds it, to show until its own request answers. */
export function selectListedJob(state, id) {
  return Object.values(state[api.reducerPath].queries)
    .filter(({ endpointName, data }) => data && WHOLE_JOB_LISTS.includes(endpointName))
    .flatMap(({ data }) => data.pages ?? data)
    .flatMap((page) => page.items)
    .find((job) => job.id === id);
}

export const {
  useSearchJobsInfiniteQuery,
  useGetPicksQuery,
  useGetJobQuery,
  useGetSavedJobsInfiniteQuery,
  useSetJobSavedMutation,
  useGetCompanyProfileQuery,
  useGetCompanyJobsInfiniteQuery,
  useReportJobMutation,
} = jobsApi;
