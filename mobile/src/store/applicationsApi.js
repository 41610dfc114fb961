import { api } from './api';
import { cursorList } from './cursorList';
import { onAnswer } from './onAnswer';

const APPLICANT_LISTS = { type: 'Applicant', id: 'lists' };

export const applicationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Search results and picks are left alone, so that nobody loses their place in a long list.
    sendResume: build.mutation({
      query: (jobId) => ({ method: 'POST', url: `/jobs/${jobId}/apply` }),
      invalidatesTags: (_application, _error, id) => ['Application', 'Saved', { type: 'Job', id }],
    }),
    getApplications: build.infiniteQuery(
      cursorList((params) => ({ url: '/applications', params }), { providesTags: ['Application'] }),
    ),
    getApplication: build.query({
      query: (id) => `/applications/${id}`,
      providesTags: ['Application'],
    }),
    getApplicants: build.infiniteQuery(
      cursorList((params) => ({ url: '/companies/mine/applications', params }), {
        providesTags: [APPLICANT_LISTS, 'Company'],
      }),
    ),
    getApplicant: build.query({
      query: (id) => `/applications/${id}`,
      providesTags: (_application, _error, id) => [{ type: 'Applicant', id }, 'Company'],
      // Opening an application marks it viewed, which the lists and the jobs' counts show.
      onQueryStarted: onAnswer(({ status }) =>
        api.util.invalidateTags(status === 'viewed' ? [APPLICANT_LISTS, 'OwnJob'] : []),
      ),
    }),
    setApplicationStatus: build.mutation({
      query: ({ id, status }) => ({
        method: 'PATCH',
        url: `/applications/${id}`,
        data: { status },
      }),
      invalidatesTags: ['Application', 'Applicant', 'Conversation'],
    }),
  }),
});

export const {
  useSendResumeMutation,
  useGetApplicationsInfiniteQuery,
  useGetApplicationQuery,
  useGetApplicantsInfiniteQuery,
  useGetApplicantQuery,
  useSetApplicationStatusMutation,
} = applicationsApi;
