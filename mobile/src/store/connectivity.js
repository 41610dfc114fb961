import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { online: true },
  reducers: {
    reachabilityChanged(state, { payload: online }) {
      state.online = online;
    },
  },
});

export const { reachabilityChanged } = connectivitySlice.actions;

export const selectIsOnline = (state) => state.connectivity.online;

/** Whether the API answered the last time that it was asked. */
export const useIsOnline = () => useSelector(selectIsOnline);
