import { orderEventActions, orderStatuses, type OrderEvent } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  check,
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { categories, facilities, units, users } from '../directory/tables.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const workOrderStatus = pgEnum('work_order_status', orderStatuses);
export const workOrderAction = pgEnum('work_order_action', orderEventActions);

export const workOrders = pgTable(
  'work_orders',
  {
    ...idColumn,
    seq: integer().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    number: text()
      .notNull()
      .generatedAlwaysAs(sql`'WO-' || seq::text`),
    title: text().notNull(),
    description: text().notNull(),
    locationText: text(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    assigneeId: uuid().references(() => users.id),
    status: workOrderStatus().notNull().default('open'),
    closingNote: text(),
    sourceRequestId: uuid().unique('work_orders_one_for_a_request'),
    requesterId: uuid().references(() => users.id),
    version: integer().notNull().default(1),
    words: tsvector().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  ({ seq, status, unitId, assigneeId, categoryId, closingNote, words }) => [
    check(
      'work_orders_assigned_unless_open',
      sql`${status} = 'closed' or (${status} = 'open') = (${assigneeId} is null)`,
    ),
    check(
      'work_orders_closed_with_a_note',
      sql`(${status} = 'closed') = (${closingNote} is not null)`,
    ),
    // Unclosed orders are indexed apart, so that today's lists never walk through history.
    index('work_orders_unclosed_of_unit')
      .on(unitId, seq)
      .where(sql`${status} <> 'closed'`),
    index('work_orders_unclosed_of_assignee')
      .on(assigneeId, seq)
      .where(sql`${status} <> 'closed'`),
    index('work_orders_closed_of_unit')
      .on(unitId, seq)
      .where(sql`${status} = 'closed'`),
    index('work_orders_closed_of_assignee')
      .on(assigneeId, seq)
      .where(sql`${status} = 'closed'`),
    index('work_orders_closed_of_category')
      .on(unitId, categoryId, seq)
      .where(sql`${status} = 'closed'`),
    // Without fastupdate there is no list of pending entries for each search to read through.
    index('work_orders_words').using('gin', words).with({ fastupdate: false }),
  ],
);

export type OrderRow = typeof workOrders.$inferSelect;

export const workOrderEvents = pgTable(
  'work_order_events',
  {
    ...idColumn,
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    /** The order's version that this event made. */
    version: integer().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    action: workOrderAction().notNull(),
    payload: jsonb().$type<OrderEvent['payload']>().notNull(),
    at: instant().notNull(),
  },
  (table) => [unique('work_order_events_in_order').on(table.workOrderId, table.version)],
);
