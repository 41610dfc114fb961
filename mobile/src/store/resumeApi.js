import { api } from './api';

/** Every write answers with the whole résumé, which then needs no second request. */
async function keepAnswer(_, { dispatch, queryFulfilled }) {
  const { data } = await queryFulfilled.catch(() => ({}));
  if (data) dispatch(resumeApi.util.upsertQueryData('getResume', undefined, data));
}

export const resumeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getResume: build.query({ query: () => '/resume', providesTags: ['Resume'] }),
    updateResume: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/resume', data: changes }),
      onQueryStarted: keepAnswer,
      invalidatesTags: (resume) => (resume ? ['Me', 'Picks'] : []),
    }),
    refreshResume: build.mutation({
      query: () => ({ method: 'POST', url: '/resume/refresh' }),
      invalidatesTags: ['Resume'],
    }),
    saveSubscription: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/subscription', data }),
      invalidatesTags: (subscription) => (subscription ? ['Me', 'Picks', 'Resume'] : []),
    }),
  }),
});

export const {
  useGetResumeQuery,
  useUpdateResumeMutation,
  useRefreshResumeMutation,
  useSaveSubscriptionMutation,
} = resumeApi;
