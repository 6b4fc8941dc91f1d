import {
  judgeOrderAction,
  judgeOrderStep,
  orderChanged,
  orderNotices,
  preferNotices,
  type Category,
  type Notice,
  type OrderStep,
  type Person,
} from '@sitehand/core';
import { eq } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { managersOf } from '../directory/managers.ts';
import { picked } from '../directory/picked.ts';
import { orRefuse, refused } from '../http/errors.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { pickedAssignee } from './assignee.ts';
import { readOrder, type OrderDetail } from './read.ts';
import { workOrderEvents, workOrders, type OrderRow } from './tables.ts';

/** `order` is as the step left it. */
export type TakenOrderStep = OrderStep & { order: OrderRow; actor: Person; at: Date };

/** Runs inside each step's transaction. Whoever its notices name gets no other for that step. */
export type AfterOrderStep = (tx: Transaction, step: TakenOrderStep) => Promise<Notice[]>;

type Asked = { id: string; version?: number } & (
  | { action: 'assigned'; assigneeId: string }
  | { action: 'directed'; unitId: string }
  | { action: 'started' }
  | { action: 'closed'; note: string }
);

/** Steps queue on the lock, and each is judged on what the one before it left. */
async function lockAsSeen(
  tx: Transaction,
  actor: Person,
  { id, version }: Asked,
): Promise<OrderRow & { category: Category }> {
  const rows = await tx.select().from(workOrders).where(eq(workOrders.id, id)).for('no key update');
  const { category, events } = await readOrder(tx, actor.id, id);
  const order = { ...onlyRow(rows), category };
  if (version === undefined || version === order.version) return order;
  throw refused(orderChanged(onlyRow(events.slice(-1))));
}

async function stepFor(tx: Transaction, order: OrderRow, asked: Asked): Promise<OrderStep> {
  const { action } = asked;
  switch (action) {
    case 'assigned':
      return {
        action,
        payload: { assignee: await pickedAssignee(tx, order.unitId, asked.assigneeId) },
      };
    case 'directed':
      return { action, payload: { unit: await picked(tx, 'unitId', asked.unitId) } };
    case 'started':
      return { action, payload: {} };
    case 'closed':
      return { action, payload: { note: asked.note } };
  }
}

export function takeStep(
  { db, clock }: Parts,
  afterStep: AfterOrderStep,
  actor: Person,
  asked: Asked,
): Promise<OrderDetail> {
  return db.transaction(async (tx) => {
    const before = await lockAsSeen(tx, actor, asked);
    const managers = await managersOf(tx, before.unitId);
    const standing = { id: actor.id, manages: managers.some(({ id }) => id === actor.id) };
    orRefuse(judgeOrderAction(before, standing, asked.action));
    const step = await stepFor(tx, before, asked);
    const { changes } = orRefuse(judgeOrderStep(before, standing, step));
    if (!changes) return readOrder(tx, actor.id, before.id);

    const at = clock.now();
    const version = before.version + 1;
    const order = { ...before, ...changes, version, updatedAt: at };
    await tx
      .insert(workOrderEvents)
      .values({ ...step, workOrderId: order.id, version, actorId: actor.id, at });
    await tx
      .update(workOrders)
      .set({ ...changes, version, updatedAt: at })
      .where(eq(workOrders.id, order.id));

    const [supervisor] = changes.unitId ? await managersOf(tx, changes.unitId) : managers;
    const handedIn = await afterStep(tx, { ...step, order, actor, at });
    const own = orderNotices(
      order,
      { ...step, actor },
      {
        assignee: order.assigneeId,
        formerAssignee: before.assigneeId,
        supervisor: supervisor?.id,
        requester: order.requesterId,
      },
    );
    const detail = await readOrder(tx, actor.id, order.id);
    await notify(tx, preferNotices(handedIn, own), at);
    return detail;
  });
}
