import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { personLeft } from './session';

/** Only the tap's id is kept, to look for among the records. Nothing is ever sent again. */
const initialState: { unansweredTapId: string | null } = { unansweredTapId: null };

export const attendance = createSlice({
  name: 'attendance',
  initialState,
  reducers: {
    tapSent: (_state, { payload }: PayloadAction<string>) => ({ unansweredTapId: payload }),
    tapSettled: () => initialState,
  },
  extraReducers: (on) => on.addCase(personLeft, () => initialState),
});

export const { tapSent, tapSettled } = attendance.actions;
