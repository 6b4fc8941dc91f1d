import type { Checked, Output } from '@sitehand/core';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../db/database.ts';
import { below, pageOf } from '../db/paging.ts';
import type { Sendable } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { summariesOf } from './reading.ts';
import { approvalListings as listings, documents } from './tables.ts';

export async function listDocuments(
  { db, clock }: Parts,
  approverId: string,
  { status, cursor, limit }: Checked<'listDocuments'>,
): Promise<Sendable<Output<'listDocuments'>>> {
  const mine = eq(listings.approverId, approverId);
  const listed = await db
    .select({ id: listings.documentId, seq: listings.seq })
    .from(listings)
    .innerJoin(documents, eq(documents.id, listings.documentId))
    .where(
      and(
        mine,
        eq(listings.waiting, status === 'pending'),
        status === 'pending' || status === 'decided' ? undefined : eq(documents.status, status),
        below(listings.seq, cursor),
      ),
    )
    .orderBy(desc(listings.seq))
    .limit(limit + 1);
  const { items, nextCursor } = pageOf(listed, limit, (last) => last.seq);
  const ids = items.map(({ id }) => id);
  const summaries = await summariesOf(db, ids, clock.now());

  const waiting = { document: 0, leave: 0 };
  const counts = await db
    .select({ kind: documents.kind, total: count() })
    .from(listings)
    .innerJoin(documents, eq(documents.id, listings.documentId))
    .where(and(mine, listings.waiting))
    .groupBy(documents.kind);
  for (const { kind, total } of counts) waiting[kind] = total;

  return { items: summaries.map(({ details, ...summary }) => summary), nextCursor, waiting };
}

/** Home's count of what waits. Null for someone who is no approver and was never named as one. */
export function preparePendingApprovals(db: Database): (actor: Actor) => Promise<number | null> {
  const mine = eq(listings.approverId, sql.placeholder('id'));
  const query = db
    .select({ waiting: db.$count(listings, and(mine, listings.waiting)) })
    .from(listings)
    .where(mine)
    // The order keeps the planner on the index: most people have no row, and a scan would read all.
    .orderBy(listings.waiting, listings.seq)
    .limit(1)
    .prepare('pending_approvals');

  return async ({ id, roles }) => {
    const [named] = await query.execute({ id });
    return named?.waiting ?? (roles.includes('approver') ? 0 : null);
  };
}
