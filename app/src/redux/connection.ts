import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverTried(state, { payload: answered }: PayloadAction<boolean>) {
      state.serverAnswers = answered;
    },
  },
  selectors: {
    selectOffline: ({ hasNetwork, serverAnswers }) => !hasNetwork || !serverAnswers,
  },
});

export const { networkChanged, serverTried } = connection.actions;
export const { selectOffline } = connection.selectors;
