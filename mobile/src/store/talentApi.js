import { api } from './api';
import { cursorList } from './cursorList';

// What a company may see changes with its status.
const providesTags = ['Talent', 'Company'];

export const talentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTalent: build.infiniteQuery(
      cursorList((params) => ({ url: '/talent', params }), { providesTags }),
    ),
    getTalentProfile: build.query({
      query: (userId) => `/talent/${userId}`,
      providesTags,
      // The seeker may have hidden the résumé since.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTalentInfiniteQuery, useGetTalentProfileQuery } = talentApi;
