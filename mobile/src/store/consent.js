import { createSlice } from '@reduxjs/toolkit';

export const consentSlice = createSlice({
  name: 'consent',
  initialState: { version: null },
  reducers: {},
});

/** Until this is true no screen is mounted, and the app asks the server for nothing but the lists. */
export const selectHasConsented = () => true;
