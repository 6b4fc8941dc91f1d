import {
  criticalStockNotices,
  fallsToCritical,
  planPosting,
  slipNumber,
  type Checked,
  type SlipType,
} from '@sitehand/core';
import { sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { onlyRow, type Transaction } from '../db/database.ts';
import { refused } from '../http/errors.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { keeperIdsOf } from './keepers.ts';
import { lockBalances, writeMovements } from './ledger.ts';
import { lockSlip, requireChangeable, stampSlip, type StoredSlip } from './slips.ts';
import { slipCounters } from './tables.ts';

async function takeNumber(tx: Transaction, type: SlipType): Promise<string> {
  const { count } = await tx
    .insert(slipCounters)
    .values({ type, count: 1 })
    .onConflictDoUpdate({
      target: slipCounters.type,
      set: { count: sql`${slipCounters.count} + 1` },
    })
    .returning()
    .then(onlyRow);
  return slipNumber(type, count);
}

/** Locks in one order: the slip, its balances, its type's counter, the keepers' alert counters. */
export function postSlip(
  { db, clock }: Parts,
  actor: Actor,
  { id, revision }: Checked<'postSlip'>,
): Promise<StoredSlip> {
  return db.transaction(async (tx) => {
    const slip = await lockSlip(tx, actor, id);
    if (slip.status === 'posted' && (revision ?? slip.revision) === slip.revision) return slip;
    requireChangeable(slip, revision);

    const before = await lockBalances(tx, slip);
    const plan = planPosting(slip.type, slip.lines, before);
    if (!plan.ok) throw refused(plan);

    const at = clock.now();
    await writeMovements(tx, slip, plan.movements, at);
    const posted = await stampSlip(tx, actor, id, {
      status: 'posted',
      number: await takeNumber(tx, slip.type),
      postedAt: at,
      updatedAt: at,
    });

    const falls = fallsToCritical(plan.movements, before);
    const keeperIds = falls.length > 0 ? await keeperIdsOf(tx, slip.warehouseId) : [];
    await notify(tx, criticalStockNotices(falls, slip.warehouseName, keeperIds), at);
    return posted;
  });
}
