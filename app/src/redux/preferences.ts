import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const themeChoices = ['system', 'light', 'dark'] as const;
type ThemeChoice = (typeof themeChoices)[number];

const initialState: { theme: ThemeChoice } = { theme: 'system' };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
  },
});

export const { themeChosen } = preferences.actions;
