import type { Checked, OrderSummary, Paged } from '@sitehand/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { below, pageOf } from '../db/paging.ts';
import { categories, units, users } from '../directory/tables.ts';
import type { Sendable } from '../http/handler.ts';
import { summaryColumns } from './read.ts';
import { matches } from './search.ts';
import { workOrders } from './tables.ts';

export async function listOrders(
  db: Database,
  personId: string,
  { status, categoryId, q, cursor, limit }: Checked<'listOrders'>,
): Promise<Paged<Sendable<OrderSummary>>> {
  const wanted = and(
    status ? eq(workOrders.status, status) : ne(workOrders.status, 'closed'),
    categoryId ? eq(workOrders.categoryId, categoryId) : undefined,
    q?.trim() ? matches(q) : undefined,
    below(workOrders.seq, cursor),
  );
  const newest = sql`${wanted} order by seq desc limit ${limit + 1}`;
  const page = sql`
    (select seq from work_orders where assignee_id = ${personId} and ${newest})
    union
    select seq from managed_units(${personId}) as managed,
      lateral (select seq from work_orders where unit_id = managed and ${newest}) as of_unit
    order by seq desc limit ${limit + 1}`;
  const rows = await db
    .select({ ...summaryColumns, seq: workOrders.seq })
    .from(workOrders)
    .innerJoin(units, eq(units.id, workOrders.unitId))
    .innerJoin(categories, eq(categories.id, workOrders.categoryId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .where(sql`${workOrders.seq} = any(array(${page}))`)
    .orderBy(desc(workOrders.seq));
  return pageOf(rows, limit, (last) => last.seq);
}
