import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationRecord } from '@sitehand/core';
import { personLeft } from './session';

/** The notifications whose banner is showing or still to show, oldest first. */
export const alerts = createSlice({
  name: 'alerts',
  initialState: (): NotificationRecord[] => [],
  reducers: {
    alertsQueued: (queue, { payload }: PayloadAction<NotificationRecord[]>) => [
      ...queue,
      ...payload,
    ],
    /** Takes the one with this id from the queue, or all. */
    alertDismissed: (queue, { payload: id }: PayloadAction<string | undefined>) =>
      id ? queue.filter((item) => item.id !== id) : [],
  },
  extraReducers: (on) => on.addCase(personLeft, () => []),
});

export const { alertsQueued, alertDismissed } = alerts.actions;
