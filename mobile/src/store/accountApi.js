import { api } from './api';
import { onAnswer } from './onAnswer';
import { codeSent, userUpdated } from './session';
import { startSession } from './sessionActions';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({ query: () => '/health' }),
    getMe: build.query({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: onAnswer(userUpdated),
    }),
    requestCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
      onQueryStarted: onAnswer((_answer, { phone }) => codeSent({ phone, at: Date.now() })),
    }),
    verifyCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
      onQueryStarted: onAnswer(startSession),
    }),
    chooseRole: build.mutation({
      query: (role) => ({ method: 'PUT', url: '/me/role', data: { role } }),
    }),
  }),
});

export const {
  useGetHealthQuery,
  useGetMeQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useChooseRoleMutation,
} = accountApi;

export const useIsDemo = () => useGetHealthQuery().data?.mode === 'demo';
