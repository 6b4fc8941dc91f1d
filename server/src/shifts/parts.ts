import type { DateRange, ShiftLeave } from '@sitehand/core';
import type { Queryable } from '../db/database.ts';
import type { Clock } from '../parts.ts';

export type PersonLeave = ShiftLeave & { userId: string };

/** These people's submitted and approved leave that touches the dates. */
export type LeaveReader = (
  db: Queryable,
  userIds: string[],
  dates: DateRange,
) => Promise<PersonLeave[]>;

/** Inside a transaction, `db` is that transaction. */
export interface ShiftParts {
  db: Queryable;
  clock: Clock;
  readLeave: LeaveReader;
}
