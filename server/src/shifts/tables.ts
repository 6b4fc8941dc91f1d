import {
  planStatuses,
  shiftKinds,
  shiftSources,
  type TypedDay,
  type WorkedTimes,
} from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn } from '../db/columns.ts';
import { units, users } from '../directory/tables.ts';

// These two read and write the contract's own forms: HH:mm, and ISO 8601 in UTC.
const clockTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (time) => time.slice(0, 5),
});
const isoInstant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (at) => new Date(at).toISOString(),
});

export const planStatus = pgEnum('plan_status', planStatuses);
export const shiftKind = pgEnum('shift_kind', shiftKinds);
export const shiftSource = pgEnum('shift_source', shiftSources);

export const shiftPlans = pgTable(
  'shift_plans',
  {
    ...idColumn,
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    month: text().notNull(),
    status: planStatus().notNull().default('draft'),
    finalizedBy: uuid().references(() => users.id),
    finalizedByName: text(),
    finalizedAt: isoInstant(),
  },
  (table) => [
    unique('one_plan_a_month').on(table.unitId, table.month),
    check('month_like_2027_01', sql`${table.month} ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'`),
    check(
      'finalized_by_someone',
      sql`num_nonnulls(${table.finalizedBy}, ${table.finalizedAt}) = case ${table.status} when 'finalized' then 2 else 0 end`,
    ),
  ],
);
export type PlanRow = typeof shiftPlans.$inferSelect;

const dayInPlan = {
  planId: uuid()
    .notNull()
    .references(() => shiftPlans.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  date: date().notNull(),
};

const plannedTimes = {
  kind: shiftKind().notNull(),
  start: clockTime(),
  end: clockTime(),
  source: shiftSource().notNull().default('manual'),
  typed: jsonb().$type<TypedDay>(),
  startsAt: isoInstant(),
  endsAt: isoInstant(),
};

/** A typed shift is wall-clock time. Only a transfer stores instants, beside what was `typed`. */
export const shiftDays = pgTable(
  'shift_days',
  {
    ...idColumn,
    ...dayInPlan,
    ...plannedTimes,
    transferredBy: uuid().references(() => users.id),
  },
  (table) => [
    unique('one_row_a_person_and_date').on(table.userId, table.date),
    index().on(table.planId, table.userId),
    check(
      'only_shifts_have_times',
      sql`num_nonnulls(${table.start}, ${table.end}) = case ${table.kind} when 'shift' then 2 else 0 end`,
    ),
    check(
      'only_transfers_have_instants',
      sql`num_nonnulls(${table.startsAt}, ${table.endsAt}, ${table.transferredBy}) = case ${table.source} when 'attendance' then 3 else 0 end`,
    ),
  ],
);

export const shiftNotes = pgTable(
  'shift_notes',
  {
    ...dayInPlan,
    note: text().notNull(),
    notedBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.planId, table.userId, table.date] })],
);

/** The review as it stood at Finalize, names included. Payroll's view reads it. */
export const shiftSnapshots = pgTable(
  'shift_snapshots',
  {
    ...dayInPlan,
    ...plannedTimes,
    lengthMs: bigint({ mode: 'number' }).notNull(),
    approvedLeave: boolean().notNull(),
    transferredBy: text(),
    firstIn: isoInstant(),
    lastOut: isoInstant(),
    inTime: clockTime(),
    outTime: clockTime(),
    late: boolean().notNull(),
    earlyLeave: boolean().notNull(),
    absent: boolean().notNull(),
    missingOut: boolean().notNull(),
    mismatched: boolean().notNull(),
    extraWork: jsonb().$type<WorkedTimes[]>().notNull(),
    note: text(),
    username: text().notNull(),
    fullName: text().notNull(),
    unitName: text().notNull(),
    timeZone: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index().on(table.planId, table.userId),
  ],
);
