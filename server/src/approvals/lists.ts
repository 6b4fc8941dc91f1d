import type { Checked, Output } from '@sitehand/core';
import { and, count, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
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

/** Home's count of what waits. Null for someone who was never named as an approver. */
export function pendingApprovalsOf(approverId: Placeholder): SQL<number | null> {
  const mine = sql`from approval_listings where approver_id = ${approverId}`;
  // The order keeps the planner on the index: most people have no row, and a scan would read all.
  return sql`(select (select count(*)::integer ${mine} and waiting) ${mine} order by waiting, seq limit 1)`;
}
