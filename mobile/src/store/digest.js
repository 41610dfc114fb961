import { createLocalPushGateway } from '@/services/PushGateway';
import { api } from './api';
import { jobsApi } from './jobsApi';

const digestApi = api.injectEndpoints({
  endpoints: (build) => ({
    recordDigest: build.mutation({
      query: (at) => ({ method: 'POST', url: '/subscription/digest', data: { at } }),
    }),
  }),
});

/** The one place that chooses which PushGateway the app uses. */
export const pushGatewayFor = (dispatch) =>
  createLocalPushGateway({
    async readPicks() {
      const asking = dispatch(jobsApi.endpoints.getPicks.initiate(undefined, { subscribe: false }));
      return (await asking.unwrap()).items;
    },
    recordDigest: (at) => dispatch(digestApi.endpoints.recordDigest.initiate(at, { track: false })),
  });
