import type { OrderEvent, WorkOrder } from '@sitehand/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { isManagedBy } from '../directory/managers.ts';
import { categories, facilities, personColumns, units, users } from '../directory/tables.ts';
import { notFound } from '../http/errors.ts';
import { mediaOf } from '../media/attach.ts';
import { workOrderEvents, workOrders } from './tables.ts';

type StoredEvent = Omit<OrderEvent, 'at'> & { at: Date };
type Dated = { createdAt: Date; updatedAt: Date; events: StoredEvent[] };
export type OrderDetail = Omit<WorkOrder, keyof Dated> & Dated;

const requesters = alias(users, 'requesters');

/** To select from orders joined with their unit, category and assignee. */
export const summaryColumns = {
  id: workOrders.id,
  number: workOrders.number,
  title: workOrders.title,
  status: workOrders.status,
  locationText: workOrders.locationText,
  categoryId: workOrders.categoryId,
  unitId: workOrders.unitId,
  assigneeId: workOrders.assigneeId,
  category: categories,
  unit: { id: units.id, name: units.name },
  assignee: personColumns,
  createdAt: workOrders.createdAt,
  updatedAt: workOrders.updatedAt,
};

/** A condition on `workOrders`: the person asked for it, manages it, or is named in its history. */
export function isOrderReadableBy(personId: string): SQL<boolean> {
  return sql`(
    ${personId} in (${workOrders.assigneeId}, ${workOrders.requesterId})
    or ${isManagedBy(workOrders.unitId, personId)}
    or exists (
      select from work_order_events as event
      where event.work_order_id = work_orders.id
        and ${personId} in (event.actor_id, (event.payload -> 'assignee' ->> 'id')::uuid)))`;
}

/** Oldest first. The version keeps them in step with an order that was read a moment before. */
function eventsOf(db: Queryable, order: { id: string; version: number }): Promise<StoredEvent[]> {
  const { id, action, actorId, payload, at, workOrderId, version } = workOrderEvents;
  return db
    .select({ id, action, actorId, actor: personColumns, payload, at })
    .from(workOrderEvents)
    .innerJoin(users, eq(users.id, actorId))
    .where(eq(workOrderId, order.id))
    .orderBy(version)
    .limit(order.version);
}

export async function readOrder(db: Queryable, personId: string, id: string): Promise<OrderDetail> {
  const { description, facilityId, closingNote, sourceRequestId, version } = workOrders;
  const [order] = await db
    .select({
      ...summaryColumns,
      ...{ description, facilityId, closingNote, sourceRequestId, version },
      facility: { id: facilities.id, name: facilities.name },
      requester: { id: requesters.id, fullName: requesters.fullName },
    })
    .from(workOrders)
    .innerJoin(units, eq(units.id, workOrders.unitId))
    .innerJoin(categories, eq(categories.id, workOrders.categoryId))
    .innerJoin(facilities, eq(facilities.id, facilityId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .leftJoin(requesters, eq(requesters.id, workOrders.requesterId))
    .where(and(eq(workOrders.id, id), isOrderReadableBy(personId)));
  if (!order) throw notFound('Work order');
  const request = order.sourceRequestId;
  const media = request ? await mediaOf(db, { type: 'request', id: request }) : [];
  return { ...order, media, events: await eventsOf(db, order) };
}
