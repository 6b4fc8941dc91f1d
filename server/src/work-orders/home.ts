import type { OrderBrief } from '@sitehand/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';

export function ordersOnHome(
  me: Placeholder,
  supervises: SQL,
): { openOrders: SQL<number>; upNext: SQL<OrderBrief | null> } {
  const mine = sql`status <> 'closed' and assignee_id = ${me}`;
  return {
    openOrders: sql`
      (select count(*) from work_orders where ${mine}) +
      case when ${supervises} then (
        select count(*) from work_orders
        where status <> 'closed' and unit_id = any(array(select managed_units(${me})))
          and assignee_id is distinct from ${me})
      else 0 end`.mapWith(Number),
    // Work in hand comes first, and then what was assigned last.
    upNext: sql`(
      select json_build_object(
        'id', work_orders.id, 'number', number, 'title', title, 'status', status,
        'locationText', location_text, 'unit', json_build_object('id', units.id, 'name', name))
      from work_orders join units on units.id = unit_id
      where ${mine}
      order by status = 'in_progress' desc, updated_at desc, seq desc limit 1)`,
  };
}
