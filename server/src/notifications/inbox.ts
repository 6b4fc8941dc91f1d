import type { Checked, Paged } from '@sitehand/core';
import { and, asc, count, desc, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database.ts';
import { pageOf } from '../db/paging.ts';
import { notifications, type NotificationRow } from './tables.ts';

interface Inbox {
  page: (userId: string, request: Checked<'listNotifications'>) => Promise<Paged<NotificationRow>>;
  countUnread: (userId: string) => Promise<number>;
  markRead: (userId: string, which: Checked<'markNotificationsRead'>) => Promise<void>;
}

/** The reads are prepared, because every phone's bell makes them. */
export function prepareInbox(db: Database): Inbox {
  const { id, seq, read } = notifications;
  const mine = eq(notifications.userId, sql.placeholder('userId'));
  const older = db
    .select()
    .from(notifications)
    .where(and(mine, sql`${seq} < ${sql.placeholder('from')}::bigint`))
    .orderBy(desc(seq))
    .limit(sql.placeholder('rows'))
    .prepare('older_notifications');
  const newer = db
    .select()
    .from(notifications)
    .where(and(mine, gt(seq, sql.placeholder('from'))))
    .orderBy(asc(seq))
    .limit(sql.placeholder('rows'))
    .prepare('newer_notifications');
  const unread = db
    .select({ count: count() })
    .from(notifications)
    .where(and(mine, not(read)))
    .prepare('unread_notifications');

  return {
    async page(userId, { after, cursor, limit }) {
      const from = cursor ?? after ?? Number.MAX_SAFE_INTEGER;
      const query = after === undefined ? older : newer;
      const rows = await query.execute({ userId, from, rows: limit + 1 });
      return pageOf(rows, limit, (last) => last.seq);
    },
    countUnread: async (userId) => onlyRow(await unread.execute({ userId })).count,
    async markRead(userId, { ids = [], upToSeq }) {
      const chosen = upToSeq === undefined ? inArray(id, ids) : lte(seq, upToSeq);
      await db
        .update(notifications)
        .set({ read: true })
        .where(and(mine, not(read), chosen))
        .execute({ userId });
    },
  };
}
