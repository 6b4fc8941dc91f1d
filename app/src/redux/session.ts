import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me } from '@sitehand/core';

export interface SessionState {
  /** While `expired`, the screens stay as they are behind the sign-in screen. */
  status: 'starting' | 'signedOut' | 'active' | 'expired';
  /** Whose screens and saved lists the phone holds. */
  user: Me | null;
  /** Counts sign-ins, so that a late answer to an earlier one can be told apart. */
  turn: number;
}

/** Every slice that holds one person's data forgets it on this action. */
export const personLeft = createAction('session/personLeft');

const initialState: SessionState = { status: 'starting', user: null, turn: 0 };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: ({ turn }, { payload: user }: PayloadAction<Me>) => ({
      status: 'active' as const,
      user,
      turn: turn + 1,
    }),
    sessionEnded(state) {
      if (state.status === 'active') state.status = 'expired';
      if (state.status === 'starting') state.status = 'signedOut';
    },
    profileRead(state, { payload: user }: PayloadAction<Me>) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (on) =>
    on.addCase(personLeft, ({ turn }) => ({ status: 'signedOut', user: null, turn: turn + 1 })),
});

export const { sessionBegan, sessionEnded, profileRead } = session.actions;
