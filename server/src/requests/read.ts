import type { LeaveApprover, MediaOwner, RequestDetail, RequestSummary } from '@sitehand/core';
import { and, desc, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Queryable } from '../db/database.ts';
import { isManagedBy } from '../directory/managers.ts';
import { facilities, personColumns, units, users } from '../directory/tables.ts';
import { notFound } from '../http/errors.ts';
import type { Sendable } from '../http/handler.ts';
import { mediaOf } from '../media/attach.ts';
import { isOrderReadableBy } from '../work-orders/read.ts';
import { workOrders } from '../work-orders/tables.ts';
import { requestEvents, requests, type RequestRow } from './tables.ts';

export type Detail = Sendable<RequestDetail>;
type Summary = RequestRow &
  Sendable<Omit<RequestSummary, keyof RequestRow>> &
  Pick<Detail, 'facility'> & { latestSeq: number };

/** A condition on `requests`. Leave is private to the two people whom it concerns. */
function isReadableBy({ id, unitId }: Actor): SQL {
  return sql`(
    ${id} in (${requests.requesterId}, ${requests.approverId})
    or ${requests.type} <> 'leave'
      and (${requests.unitId} = ${unitId} or ${isManagedBy(requests.unitId, id)}))`;
}

/** Newest first. */
export function summariesWhere(db: Queryable, condition: SQL | undefined): Promise<Summary[]> {
  const latest = db
    .select({ seq: requestEvents.seq, note: requestEvents.note })
    .from(requestEvents)
    .where(eq(requestEvents.requestId, requests.id))
    .orderBy(desc(requestEvents.seq))
    .limit(1)
    .as('latest');
  return db
    .select({
      ...getTableColumns(requests),
      requester: personColumns,
      facility: { id: facilities.id, name: facilities.name },
      approver: sql<LeaveApprover | null>`(
        select json_build_object(
          'id', id, 'fullName', full_name, 'role', 'supervisor', 'unitName', approver_unit_name)
        from users as approver where approver.id = approver_id)`,
      workOrderId: workOrders.id,
      workOrderNumber: workOrders.number,
      latestSeq: latest.seq,
      latestNote: latest.note,
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.requesterId))
    .crossJoinLateral(latest)
    .leftJoin(facilities, eq(facilities.id, requests.facilityId))
    .leftJoin(workOrders, eq(workOrders.sourceRequestId, requests.id))
    .where(condition)
    .orderBy(desc(requests.seq));
}

export async function visibleRequest(db: Queryable, actor: Actor, id: string): Promise<Summary> {
  const [request] = await summariesWhere(db, and(eq(requests.id, id), isReadableBy(actor)));
  if (!request) throw notFound('Request');
  return request;
}

/** No newer than the request that was read a moment before, so that badge and timeline agree. */
function eventsOf(db: Queryable, request: Summary): Promise<Detail['events']> {
  const { id, status, actorId, note, at, requestId, seq } = requestEvents;
  return db
    .select({ id, status, actorId, actor: personColumns, note, at })
    .from(requestEvents)
    .leftJoin(users, eq(users.id, actorId))
    .where(and(eq(requestId, request.id), lte(seq, request.latestSeq)))
    .orderBy(seq);
}

async function visibleOrderOf(
  db: Queryable,
  actor: Actor,
  requestId: string,
): Promise<Detail['workOrder']> {
  const { id, number, title, status, locationText } = workOrders;
  const unit = { id: units.id, name: units.name };
  const [order] = await db
    .select({ id, number, title, status, locationText, unit, assignee: personColumns })
    .from(workOrders)
    .innerJoin(units, eq(units.id, workOrders.unitId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .where(and(eq(workOrders.sourceRequestId, requestId), isOrderReadableBy(actor.id)));
  return order ?? null;
}

export async function readRequest(db: Queryable, actor: Actor, id: string): Promise<Detail> {
  const request = await visibleRequest(db, actor, id);
  const { seq, latestSeq, approverUnitName, ...shown } = request;
  return {
    ...shown,
    events: await eventsOf(db, request),
    media: request.type === 'leave' ? [] : await mediaOf(db, { type: 'request', id }),
    workOrder: request.workOrderId ? await visibleOrderOf(db, actor, id) : null,
  };
}

/** A request's media is for whoever may read the request, or the order that it became. */
export async function mayReadMediaOf(
  db: Queryable,
  actor: Actor,
  { id }: MediaOwner,
): Promise<boolean> {
  if (await db.$count(requests, and(eq(requests.id, id), isReadableBy(actor)))) return true;
  return (await visibleOrderOf(db, actor, id)) !== null;
}
