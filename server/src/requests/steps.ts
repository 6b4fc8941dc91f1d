import { requestNotice, type Notice, type Person, type RequestStep } from '@sitehand/core';
import type { SQL } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { requestEvents, requests } from './tables.ts';

/** Moves the one request that `which` names, adds to its timeline and gives the requester's notice. */
export async function recordStep(
  tx: Transaction,
  which: SQL,
  step: RequestStep,
  { actor, at }: { actor: Person; at: Date },
): Promise<Notice> {
  const request = onlyRow(
    await tx.update(requests).set({ status: step.status }).where(which).returning(),
  );
  await tx.insert(requestEvents).values({ ...step, requestId: request.id, actorId: actor.id, at });
  return requestNotice(request.requesterId, request, step, actor);
}
