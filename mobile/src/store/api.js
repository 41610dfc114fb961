import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Each resource adds its own endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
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
