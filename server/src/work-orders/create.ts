import { randomUUID } from 'node:crypto';
import { orderNotices, type NewOrder, type Notice, type Person } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { takeTurn } from '../db/transactions.ts';
import { managersOf, managesUnit } from '../directory/managers.ts';
import { picked } from '../directory/picked.ts';
import { HttpError, idTaken } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { readOrder, type OrderDetail } from './read.ts';
import { searchable } from './search.ts';
import { workOrderEvents, workOrders, type OrderRow } from './tables.ts';

type OrderDraft = NewOrder & { sourceRequestId?: string; requesterId?: string };

/**
 * Makes an order in any unit, inside the caller's transaction, and leaves it to the caller to send
 * the notices. None is for the requester, who hears of it as news of their request.
 */
export async function insertOrder(
  tx: Transaction,
  actor: Person,
  draft: OrderDraft,
  at: Date,
): Promise<{ order: OrderRow; notices: Notice[] }> {
  await picked(tx, 'categoryId', draft.categoryId);
  await picked(tx, 'facilityId', draft.facilityId);
  const unit = await picked(tx, 'unitId', draft.unitId);

  const locationText = draft.locationText || null;
  const words = searchable([draft.title, locationText, draft.description].join(' '));
  const order = onlyRow(
    await tx
      .insert(workOrders)
      .values({ ...draft, locationText, words, createdAt: at, updatedAt: at })
      .returning(),
  );
  const event = { action: 'created', payload: { unit } } as const;
  await tx
    .insert(workOrderEvents)
    .values({ ...event, workOrderId: order.id, version: order.version, actorId: actor.id, at });

  const [supervisor] = await managersOf(tx, unit.id);
  const notices = orderNotices(order, { ...event, actor }, { supervisor: supervisor?.id });
  return { order, notices: notices.filter(({ userId }) => userId !== order.requesterId) };
}

/** Waits for a call with the same id that is still under way. */
async function creatorOf(tx: Transaction, id: string): Promise<string | undefined> {
  await takeTurn(tx, id);
  const [created] = await tx
    .select({ by: workOrderEvents.actorId })
    .from(workOrderEvents)
    .where(and(eq(workOrderEvents.workOrderId, id), eq(workOrderEvents.action, 'created')));
  return created?.by;
}

export function createOrder(
  { db, clock }: Parts,
  actor: Person,
  { id = randomUUID(), ...draft }: NewOrder,
): Promise<Created<OrderDetail>> {
  return db.transaction(async (tx) => {
    const creator = await creatorOf(tx, id);
    if (creator === actor.id) return { record: await readOrder(tx, actor.id, id), isNew: false };
    if (creator) throw idTaken();
    if (!(await managesUnit(tx, actor.id, draft.unitId))) {
      throw new HttpError(403, 'not_manager', 'Choose a unit that you manage', { field: 'unitId' });
    }

    const at = clock.now();
    const { notices } = await insertOrder(tx, actor, { id, ...draft }, at);
    const record = await readOrder(tx, actor.id, id);
    await notify(tx, notices, at);
    return { record, isNew: true };
  });
}
