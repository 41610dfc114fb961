import { createSlice } from '@reduxjs/toolkit';

export const searchStateSlice = createSlice({
  name: 'searchState',
  initialState: {},
  reducers: {},
});
