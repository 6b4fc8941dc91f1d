import { randomUUID } from 'node:crypto';
import type { Notice } from '@sitehand/core';
import { notify } from '../../server/src/notifications/notify.ts';
import type { World } from './world.ts';

export function noticeFor({ id: userId }: { id: string }, changes: Partial<Notice> = {}): Notice {
  return {
    userId,
    kind: 'task',
    title: 'New task for you',
    body: 'Robin Hale assigned WO-1001: Leaking pipe.',
    targetType: 'work_order',
    targetId: randomUUID(),
    read: false,
    ...changes,
  };
}

/** Commits one event that notifies the person so many times. */
export function tell(world: World, person: { id: string }, changes = {}, count = 1) {
  const notices = Array.from({ length: count }, () => noticeFor(person, changes));
  return world.db.transaction((tx) => notify(tx, notices, world.clock.now()));
}

export const seqsOf = (items: { seq: number }[]) => items.map(({ seq }) => seq);

export const fromOneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);
