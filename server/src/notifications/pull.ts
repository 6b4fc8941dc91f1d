import { maxPageSize, type Checked } from '@sitehand/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Response } from 'express';
import { notSignedIn, type Actor } from '../auth/actor.ts';
import { sessions } from '../auth/tables.ts';
import { users } from '../directory/tables.ts';
import { notFound } from '../http/errors.ts';
import type { SlowLane } from '../http/slow-lane.ts';
import type { Parts } from '../parts.ts';
import {
  deviceTokens,
  notificationCounters,
  notifications,
  type NotificationRow,
} from './tables.ts';
import type { WaitingRoom } from './waiting-room.ts';

interface News {
  items: NotificationRow[];
  cursor: number;
  more: boolean;
}

type Pull = (actor: Actor, input: Checked<'pullNotifications'>, res: Response) => Promise<News>;

export function preparePull({ db, clock }: Parts, room: WaitingRoom, slowLane: SlowLane): Pull {
  const { seq } = notifications;
  const from = sql`${sql.placeholder('after')}::bigint`;
  // The statement that reads also checks the sign-in, which may have ended during the wait.
  const query = db
    .select({ token: deviceTokens.token, newest: notificationCounters.seq, item: notifications })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), users.active))
    .leftJoin(
      deviceTokens,
      and(
        eq(deviceTokens.token, sql.placeholder('token')),
        eq(deviceTokens.sessionId, sessions.id),
      ),
    )
    .leftJoin(notificationCounters, eq(notificationCounters.userId, users.id))
    .leftJoin(
      notifications,
      and(
        eq(notifications.userId, users.id),
        sql`${seq} > ${from} and ${seq} <= ${from} + ${maxPageSize}`,
      ),
    )
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .orderBy(seq)
    .prepare('pull_notifications');

  async function readNews(sessionId: string, token: string, after: number): Promise<News> {
    const rows = await query.execute({ sessionId, token, after, now: clock.now() });
    if (!rows[0]) throw notSignedIn();
    if (!rows[0].token) throw notFound('Device token');
    const newest = rows[0].newest ?? 0;
    // This also brings back a cursor that is ahead of a database restored from a backup.
    const cursor = Math.min(after + maxPageSize, newest);
    return { items: rows.flatMap(({ item }) => item ?? []), cursor, more: cursor < newest };
  }

  return async ({ id, sessionId }, { token, after, waitS }, res) => {
    // Seated before the first read, so that a commit between the read and the wait still wakes it.
    const seat = room.enter(id, after, waitS * 1000);
    res.on('close', seat.leave);
    try {
      const read = (): Promise<News> => readNews(sessionId, token, after);
      let news = await slowLane(res, read);
      while (news.cursor === after && (await seat.woken())) news = await read();
      // Otherwise the phone's next pull would come back to this stopping process.
      if (room.isClosed()) res.setHeader('Connection', 'close');
      return news;
    } finally {
      seat.leave();
    }
  };
}
