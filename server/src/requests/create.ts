import { randomUUID } from 'node:crypto';
import { requestNotice, type Checked, type NewServiceRequest, type Notice } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Transaction } from '../db/database.ts';
import { takeTurn } from '../db/transactions.ts';
import { managersOf } from '../directory/managers.ts';
import { picked } from '../directory/picked.ts';
import { idTaken } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import { attachMedia } from '../media/attach.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { submitLeaveForm } from './leave.ts';
import { readRequest, type Detail } from './read.ts';
import { requestEvents, requests } from './tables.ts';

const submitted = { status: 'submitted', note: null } as const;

async function submitForService(
  tx: Transaction,
  actor: Actor,
  request: NewServiceRequest & { id: string },
): Promise<{ notices: Notice[] }> {
  await picked(tx, 'facilityId', request.facilityId);
  await attachMedia(tx, actor.id, { type: 'request', id: request.id }, request.mediaIds);
  const [supervisor] = await managersOf(tx, actor.unitId);
  const told = { ...request, leaveStart: null, leaveEnd: null };
  return { notices: supervisor ? [requestNotice(supervisor.id, told, submitted, actor)] : [] };
}

export function createRequest(
  { db, files, clock }: Parts,
  actor: Actor,
  input: Checked<'createRequest'>,
): Promise<Created<Detail>> {
  const { id = randomUUID() } = input;
  const asked = { ...input, id };

  return db.transaction(async (tx) => {
    // A person's submissions take turns, so each sees the one before: its id, and its dates.
    await takeTurn(tx, `requests of ${actor.id}`);
    const [earlier] = await tx.select().from(requests).where(eq(requests.id, id));
    if (earlier && earlier.requesterId !== actor.id) throw idTaken();
    if (earlier) return { record: await readRequest(tx, actor, id), isNew: false };

    const at = clock.now();
    const { notices, ...routing } = await (asked.type === 'leave'
      ? submitLeaveForm(tx, files, actor, asked, at)
      : submitForService(tx, actor, asked));
    const origin = { requesterId: actor.id, unitId: actor.unitId, createdAt: at };
    const { rowCount } = await tx
      .insert(requests)
      .values({ ...asked, ...routing, ...origin, status: submitted.status })
      .onConflictDoNothing({ target: requests.id });
    if (!rowCount) throw idTaken();
    await tx.insert(requestEvents).values({ ...submitted, requestId: id, actorId: actor.id, at });

    const record = await readRequest(tx, actor, id);
    await notify(tx, notices, at);
    return { record, isNew: true };
  });
}
