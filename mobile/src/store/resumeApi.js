import { api } from './api';
import { onAnswer } from './onAnswer';

export const resumeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getResume: build.query({ query: () => '/resume', providesTags: ['Resume'] }),
    updateResume: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/resume', data: changes }),
      onQueryStarted: onAnswer((resume) =>
        api.util.upsertQueryData('getResume', undefined, resume),
      ),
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
