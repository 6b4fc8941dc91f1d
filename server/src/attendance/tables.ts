import { attendanceTypes } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { facilities, users } from '../directory/tables.ts';

export const attendanceType = pgEnum('attendance_type', attendanceTypes);

export const attendanceRecords = pgTable(
  'attendance_records',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    seq: integer().notNull(),
    type: attendanceType().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    ssid: text(),
    bssid: text(),
    distanceM: doublePrecision().notNull(),
    verified: boolean().notNull(),
    deviceId: text().notNull(),
  },
  (table) => [
    // Together these two keep a person's records alternating under any race, with no lock.
    unique('attendance_one_record_a_turn').on(table.userId, table.seq),
    check(
      'attendance_alternates',
      sql`${table.seq} > 0 and (${table.seq} % 2 = 1) = (${table.type} = 'in')`,
    ),
    index().on(table.userId, table.at),
  ],
);

export type AttendanceRow = typeof attendanceRecords.$inferSelect;
