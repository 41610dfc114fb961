import { createSlice } from '@reduxjs/toolkit';

/** Unsaved form edits by form. Only changed fields are kept, so the others follow the server. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(drafts, { payload: { key, edits } }) {
      if (Object.keys(edits).length > 0) drafts[key] = edits;
      else delete drafts[key];
    },
  },
});

export const { draftChanged } = draftsSlice.actions;
export const selectDraft = (state, key) => state.drafts[key];

export const COMPANY_DRAFT = 'company';
export const NEW_JOB_DRAFT = 'new-job';
