import { randomUUID } from 'node:crypto';
import { sameSlipContent, type Checked, type SlipContent } from '@sitehand/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Transaction } from '../db/database.ts';
import { products, warehouses } from '../directory/tables.ts';
import { HttpError, idTaken, invalidField } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { isKeptBy } from './keepers.ts';
import { lockSlip, readSlip, requireChangeable, stampSlip, type StoredSlip } from './slips.ts';
import { slipLines, slips } from './tables.ts';

async function requireKeeper(tx: Transaction, actor: Actor, warehouseId: string): Promise<void> {
  const kept = and(eq(warehouses.id, warehouseId), isKeptBy(warehouses.id, actor.id));
  if (await tx.$count(warehouses, kept)) return;
  throw new HttpError(403, 'not_keeper', 'You are not a keeper of this warehouse');
}

async function addLines(
  tx: Transaction,
  slipId: string,
  lines: SlipContent['lines'],
): Promise<void> {
  const ids = lines.map(({ productId }) => productId);
  const known = await tx
    .select({ id: products.id })
    .from(products)
    .where(inArray(products.id, ids));
  const unknown = ids.findIndex((id) => !known.some((product) => product.id === id));
  if (unknown >= 0) {
    throw invalidField(
      `lines.${unknown}.productId`,
      `Line ${unknown + 1}: there is no such product`,
    );
  }
  await tx
    .insert(slipLines)
    .values(lines.map((line, index) => ({ ...line, slipId, line: index + 1 })));
}

export function createDraft(
  { db, clock }: Parts,
  actor: Actor,
  { id = randomUUID(), lines, ...heading }: Checked<'createSlip'>,
): Promise<Created<StoredSlip>> {
  return db.transaction(async (tx) => {
    await requireKeeper(tx, actor, heading.warehouseId);
    const { rowCount } = await tx
      .insert(slips)
      .values({ ...heading, id, createdBy: actor.id, updatedBy: actor.id, updatedAt: clock.now() })
      .onConflictDoNothing();
    const isNew = rowCount === 1;
    if (isNew) await addLines(tx, id, lines);
    else if (!(await tx.$count(slips, and(eq(slips.id, id), eq(slips.createdBy, actor.id))))) {
      throw idTaken();
    }
    return { record: await readSlip(tx, actor, id), isNew };
  });
}

export function updateDraft(
  { db, clock }: Parts,
  actor: Actor,
  { id, revision, ...content }: Checked<'updateSlip'>,
): Promise<StoredSlip> {
  return db.transaction(async (tx) => {
    const slip = await lockSlip(tx, actor, id);
    // Nothing to overwrite: the save was sent again, or a colleague made the same change.
    if (slip.status === 'draft' && sameSlipContent(slip, content)) return slip;
    requireChangeable(slip, revision);

    const { lines, ...heading } = content;
    await requireKeeper(tx, actor, heading.warehouseId);
    await tx.delete(slipLines).where(eq(slipLines.slipId, id));
    await addLines(tx, id, lines);
    return stampSlip(tx, actor, id, {
      ...heading,
      revision: slip.revision + 1,
      updatedAt: clock.now(),
    });
  });
}

export function deleteDraft(
  { db }: Parts,
  actor: Actor,
  { id, revision }: Checked<'deleteSlip'>,
): Promise<void> {
  return db.transaction(async (tx) => {
    requireChangeable(await lockSlip(tx, actor, id), revision);
    await tx.delete(slips).where(eq(slips.id, id));
  });
}
