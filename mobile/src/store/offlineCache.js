import { createSlice } from '@reduxjs/toolkit';

// Both lists carry whole jobs, so they also answer for each job's own screen.
const KEPT_LISTS = ['getSavedJobs', 'getPicks'];
const FIRST_PAGE = '';

const cursorOf = (config) => config.params?.cursor ?? FIRST_PAGE;

/** The last answers of the lists that stay readable offline, by endpoint and then by cursor. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {},
  reducers: {
    pageReceived(state, { payload: { endpoint, cursor, page } }) {
      // A new first page makes the cursors of the pages after it meaningless.
      const otherPages = cursor === FIRST_PAGE ? {} : state[endpoint];
      state[endpoint] = { ...otherPages, [cursor]: page };
    },
  },
});

export const rememberAnswer = (endpoint, config, page) => (dispatch) => {
  if (!KEPT_LISTS.includes(endpoint)) return;
  dispatch(offlineCacheSlice.actions.pageReceived({ endpoint, cursor: cursorOf(config), page }));
};

export function findOfflineAnswer({ offlineCache }, endpoint, config) {
  if (endpoint !== 'getJob') return offlineCache[endpoint]?.[cursorOf(config)];
  return KEPT_LISTS.flatMap((list) => Object.values(offlineCache[list] ?? {}))
    .flatMap((page) => page.items)
    .find((job) => config.url === `/jobs/${job.id}`);
}
