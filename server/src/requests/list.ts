import type { Checked, Paged, RequestSummary } from '@sitehand/core';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { onlyRow, type Database } from '../db/database.ts';
import { below, pageOf } from '../db/paging.ts';
import type { Sendable } from '../http/handler.ts';
import { summariesWhere } from './read.ts';
import { isUnfinished, requests } from './tables.ts';

export async function listRequests(
  db: Database,
  { id, unitId }: Actor,
  { scope, cursor, limit }: Checked<'listRequests'>,
): Promise<Paged<Sendable<RequestSummary>>> {
  const onePage = sql`order by seq desc limit ${limit + 1}`;
  const newest = sql`${below(requests.seq, cursor) ?? sql`true`} ${onePage}`;
  // A page from each index, merged: one condition with an `or` would read every unit's whole history.
  const ids =
    scope === 'mine'
      ? sql`select id from requests where requester_id = ${id} and ${newest}`
      : sql`
        select id from (
          (select id, seq from requests where approver_id = ${id} and ${newest})
          union all
          select of_unit.* from (select ${unitId}::uuid union select managed_units(${id})) as mine (unit),
            lateral (
              select id, seq from requests where unit_id = unit and type <> 'leave' and ${newest}
            ) as of_unit
        ) as merged ${onePage}`;
  const rows = await summariesWhere(db, sql`${requests.id} = any(array(${ids}))`);
  return pageOf(rows, limit, (last) => last.seq);
}

/** How many of a person's own requests are not yet finished. */
export function prepareOpenRequests(db: Database): (actor: Actor) => Promise<number> {
  const query = db
    .select({ open: count() })
    .from(requests)
    .where(and(eq(requests.requesterId, sql.placeholder('id')), isUnfinished))
    .prepare('open_requests');
  return async ({ id }) => onlyRow(await query.execute({ id })).open;
}
