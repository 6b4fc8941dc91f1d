import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const themeChoices = ['system', 'light', 'dark'] as const;
type ThemeChoice = (typeof themeChoices)[number];

const initialState: { theme: ThemeChoice; warehouseId?: string } = { theme: 'system' };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    warehouseChosen(state, { payload }: PayloadAction<string>) {
      state.warehouseId = payload;
    },
  },
});

export const { themeChosen, warehouseChosen } = preferences.actions;
