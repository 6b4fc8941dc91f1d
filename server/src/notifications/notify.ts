import { oncePerPerson, type Notice } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';

/** Its payload is the id of a person who has new notifications. */
export const wakeChannel = 'notifications';

/**
 * Stores the notices and, on commit, wakes their phones. Call it once, as the transaction's last
 * write: it locks each person's counter, in one order, so that two transactions cannot deadlock.
 */
export async function notify(tx: Transaction, notices: Notice[], at: Date): Promise<void> {
  if (notices.length === 0) return;
  const rows = oncePerPerson(notices).map((notice, position) => ({ ...notice, position }));
  await tx.execute(sql`
    with notice as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as notice (
        position integer, "userId" uuid, kind notification_kind, title text, body text,
        "targetType" notification_target, "targetId" uuid, read boolean)
    ), counter as (
      insert into notification_counters (user_id, seq)
      select "userId", count(*) from notice group by "userId" order by "userId"
      on conflict (user_id) do update set seq = notification_counters.seq + excluded.seq
      returning user_id, seq
    ), stored as (
      insert into notifications (user_id, seq, kind, title, body, target_type, target_id, read, at)
      select user_id, seq + 1 - row_number() over (partition by user_id order by position desc),
             kind, title, body, "targetType", "targetId", read, ${at}
      from notice join counter on user_id = "userId"
    )
    select pg_notify(${wakeChannel}, user_id::text) from counter`);
}
