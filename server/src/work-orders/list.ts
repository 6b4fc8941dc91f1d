import type { Checked, OrderSummary, Paged } from '@sitehand/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../db/database.ts';
import { below, pageBySeq } from '../db/paging.ts';
import { managedUnitIds } from '../directory/managers.ts';
import { categories, units, users } from '../directory/tables.ts';
import type { Sendable } from '../http/handler.ts';
import { newestOrders } from './newest.ts';
import { summaryColumns } from './read.ts';
import { matches } from './search.ts';
import { workOrders } from './tables.ts';

export async function listOrders(
  db: Database,
  actor: Actor,
  { status, categoryId, q, cursor, limit }: Checked<'listOrders'>,
): Promise<Paged<Sendable<OrderSummary>>> {
  const scope = {
    personId: actor.id,
    unitIds: actor.roles.includes('supervisor') ? await managedUnitIds(db, actor.id) : [],
    filter: and(
      status ? eq(workOrders.status, status) : ne(workOrders.status, 'closed'),
      categoryId ? eq(workOrders.categoryId, categoryId) : undefined,
      below(workOrders.seq, cursor),
    ),
  };
  const page = newestOrders(scope, q?.trim() ? matches(q) : undefined, {
    cursor,
    count: limit + 1,
  });
  const rows = await db
    .select({ ...summaryColumns, seq: workOrders.seq })
    .from(workOrders)
    .innerJoin(units, eq(units.id, workOrders.unitId))
    .innerJoin(categories, eq(categories.id, workOrders.categoryId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .where(sql`${workOrders.seq} = any(array(${page}))`)
    .orderBy(desc(workOrders.seq));
  return pageBySeq(rows, limit);
}
