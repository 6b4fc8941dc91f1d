import { requestStatuses, requestTypes, unfinishedRequestStatuses } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { documents } from '../approvals/tables.ts';
import { idColumn, instant } from '../db/columns.ts';
import { facilities, units, users } from '../directory/tables.ts';

export const requestType = pgEnum('request_type', requestTypes);
export const requestStatus = pgEnum('request_status', requestStatuses);

// Written out, with no parameters, so that a prepared query can use the partial indexes.
export const isUnfinished = sql`"requests"."status" in ${unfinishedRequestStatuses}`.inlineParams();
export const isStandingLeave = sql`"requests"."type" = 'leave' and "requests"."status" <> 'rejected'`;

/** The migration adds `leave_never_overlaps`, an exclusion constraint that Drizzle cannot declare. */
export const requests = pgTable(
  'requests',
  {
    ...idColumn,
    seq: integer().notNull().generatedAlwaysAsIdentity(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    type: requestType().notNull(),
    status: requestStatus().notNull(),
    description: text().notNull(),
    facilityId: uuid().references(() => facilities.id),
    locationText: text(),
    leaveStart: date(),
    leaveEnd: date(),
    approverId: uuid().references(() => users.id),
    /** The unit as whose supervisor the approver was asked. */
    approverUnitName: text(),
    documentId: uuid()
      .unique('requests_one_for_a_document')
      .references(() => documents.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    check(
      'request_fits_its_type',
      sql`case when type = 'leave'
        then num_nulls(leave_start, leave_end, approver_id, approver_unit_name) = 0
          and leave_start <= leave_end and status in ('submitted', 'approved', 'rejected')
        else num_nulls(facility_id, location_text) = 0 and approver_id is null
          and status <> 'approved' end`,
    ),
    index().on(table.seq),
    index().on(table.requesterId, table.seq),
    index('requests_of_a_unit')
      .on(table.unitId, table.seq)
      .where(sql`type <> 'leave'`),
    index().on(table.approverId, table.seq),
    index('requests_standing_leave').on(table.requesterId, table.leaveEnd).where(isStandingLeave),
    index('requests_unfinished').on(table.requesterId).where(isUnfinished),
  ],
);

export type RequestRow = typeof requests.$inferSelect;

/** To select from rows that are known to be leave, where neither date is null. */
export const leaveDates = {
  leaveStart: sql<string>`${requests.leaveStart}`,
  leaveEnd: sql<string>`${requests.leaveEnd}`,
};

export const requestEvents = pgTable(
  'request_events',
  {
    ...idColumn,
    seq: integer().notNull().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    /** Null where the server acted by itself. */
    actorId: uuid().references(() => users.id),
    status: requestStatus().notNull(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.requestId, table.seq)],
);
