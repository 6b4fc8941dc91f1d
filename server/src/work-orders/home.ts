import type { HomeSummary, OrderBrief } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { onlyRow, type Database } from '../db/database.ts';

type OrdersOnHome = Pick<HomeSummary, 'openOrders' | 'upNext'>;

export function prepareOrdersOnHome(db: Database): (actor: Actor) => Promise<OrdersOnHome> {
  const me = sql.placeholder('me');
  const mine = sql`status <> 'closed' and assignee_id = ${me}`;
  const query = db
    .select({
      openOrders: sql`
        (select count(*) from work_orders where ${mine}) +
        case when ${sql.placeholder('supervises')} then (
          select count(*) from work_orders
          where status <> 'closed' and unit_id = any(array(select managed_units(${me})))
            and assignee_id is distinct from ${me})
        else 0 end`.mapWith(Number),
      // Work in hand comes first, and then what was assigned last.
      upNext: sql<OrderBrief | null>`(
        select json_build_object(
          'id', work_orders.id, 'number', number, 'title', title, 'status', status,
          'locationText', location_text, 'unit', json_build_object('id', units.id, 'name', name))
        from work_orders join units on units.id = unit_id
        where ${mine}
        order by status = 'in_progress' desc, updated_at desc, seq desc limit 1)`,
    })
    .from(sql`(select) as home`)
    .prepare('orders_on_home');

  return async ({ id, roles }) =>
    onlyRow(await query.execute({ me: id, supervises: roles.includes('supervisor') }));
}
