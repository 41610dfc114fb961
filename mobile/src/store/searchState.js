import { createSlice } from '@reduxjs/toolkit';

const MOST_RECENT = 8;

export const NO_FILTERS = { category: null, payMin: null, tags: [] };

/** Kept on the device, per account. */
export const searchStateSlice = createSlice({
  name: 'searchState',
  initialState: { recent: [] },
  reducers: {
    keywordUsed(state, { payload: keyword }) {
      if (!keyword) return;
      const others = state.recent.filter((earlier) => earlier !== keyword);
      state.recent = [keyword, ...others].slice(0, MOST_RECENT);
    },
    recentCleared(state) {
      state.recent = [];
    },
  },
});

/** What the Search screen shows. It holds a position, so it is never written to storage. */
export const searchCriteriaSlice = createSlice({
  name: 'searchCriteria',
  initialState: {
    ...NO_FILTERS,
    keyword: '',
    // Undefined follows the seeker's own city; null is the whole country.
    city: undefined,
    mode: 'anywhere',
    radiusKm: 3,
    // `{lat, lng, source}`, where the source is 'device', 'home' or 'map'.
    origin: null,
    station: null,
    line: null,
    landmark: null,
    showsMap: false,
  },
  reducers: {
    criteriaChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { keywordUsed, recentCleared } = searchStateSlice.actions;
export const { criteriaChanged } = searchCriteriaSlice.actions;
export const selectRecentKeywords = (state) => state.searchState.recent;
export const selectCriteria = (state) => state.searchCriteria;
