import type { Checked, Paged, RequestSummary } from '@sitehand/core';
import { and, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../db/database.ts';
import { manyUnits, pageAmongNewest } from '../db/many-units.ts';
import { below, pageBySeq } from '../db/paging.ts';
import { managedUnitIds } from '../directory/managers.ts';
import type { Sendable } from '../http/handler.ts';
import { summariesWhere } from './read.ts';
import { isUnfinished, requests } from './tables.ts';

interface Page {
  cursor?: number;
  count: number;
}

/** The `seq` of a page's requests. Written as a range, so that only the owner's index can serve it. */
function newest(owner: SQL, id: SQL | string, { cursor, count }: Page, filter?: SQL): SQL {
  return sql`select seq from requests
             where ${and(sql`${owner} between ${id} and ${id}`, filter, below(requests.seq, cursor))}
             order by ${owner} desc, seq desc limit ${count}`;
}

async function newestOfUnits(db: Database, { id, unitId, roles }: Actor, page: Page): Promise<SQL> {
  const managed = roles.includes('supervisor') ? await managedUnitIds(db, id) : [];
  const unitIds = sql`${sql.param([...new Set([unitId, ...managed])])}::uuid[]`;
  // A page from each index, merged: one condition with an `or` would read every unit's whole history.
  const merged = sql`
    (${newest(sql`approver_id`, id, page)})
    union all
    select seq from unnest(${unitIds}) as unit,
      lateral (${newest(sql`unit_id`, sql`unit`, page, sql`type <> 'leave'`)}) as of_unit
    order by seq desc limit ${page.count}`;
  if (managed.length <= manyUnits) return merged;
  const wanted = sql`approver_id = ${id} or unit_id = any(${unitIds}) and type <> 'leave'`;
  return pageAmongNewest(requests, { ...page, wanted }, merged);
}

export async function listRequests(
  db: Database,
  actor: Actor,
  { scope, cursor, limit }: Checked<'listRequests'>,
): Promise<Paged<Sendable<RequestSummary>>> {
  const page = { cursor, count: limit + 1 };
  const seqs =
    scope === 'mine'
      ? newest(sql`requester_id`, actor.id, page)
      : await newestOfUnits(db, actor, page);
  const rows = await summariesWhere(db, sql`${requests.seq} = any(array(${seqs}))`);
  const summaries = rows.map(({ facility, latestSeq, approverUnitName, ...summary }) => summary);
  return pageBySeq(summaries, limit);
}

/** How many of a person's own requests are not yet finished. */
export function openRequestsOf(requesterId: Placeholder): SQL<number> {
  return sql`(select count(*)::integer from requests where requester_id = ${requesterId} and ${isUnfinished})`;
}
