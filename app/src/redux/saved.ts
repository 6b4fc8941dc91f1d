import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { personLeft } from './session';

interface SavedRead {
  data: unknown;
  savedAt: number;
}

const maxSavedReads = 80;

/** The last answer to each read, which shows at once at the next launch and while offline. */
export const saved = createSlice({
  name: 'saved',
  initialState: (): Record<string, SavedRead> => ({}),
  reducers: {
    readSaved(state, { payload: { key, ...read } }: PayloadAction<SavedRead & { key: string }>) {
      state[key] = read;
      const newestFirst = Object.entries(state).sort(([, a], [, b]) => b.savedAt - a.savedAt);
      for (const [old] of newestFirst.slice(maxSavedReads)) delete state[old];
    },
    readForgotten(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: (on) => on.addCase(personLeft, () => ({})),
});

export const { readSaved, readForgotten } = saved.actions;
