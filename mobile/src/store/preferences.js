import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // With no language chosen, the app follows the device.
  initialState: { language: null, dailyPicks: true, messageAlerts: true },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectChosenLanguage = (state) => state.preferences.language;
export const selectDailyPicks = (state) => state.preferences.dailyPicks;
export const selectMessageAlerts = (state) => state.preferences.messageAlerts;
