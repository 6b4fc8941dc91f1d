import type { NotificationRecord } from '@sitehand/core';
import type { PushChannel, PushMessage } from '../../app/src/services/push';
import { newId, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

export function fakeNotifications(directory: FakeDirectory) {
  /** Newest first. */
  const records: NotificationRecord[] = [];
  const mine = () => records.filter(({ userId }) => userId === directory.me.id);
  const unread = () => mine().filter(({ read }) => !read).length;

  let listener: ((message: PushMessage) => void) | undefined;
  const push: PushChannel = {
    register: async () => newId(),
    onMessage(next) {
      listener = next;
      return () => (listener = undefined);
    },
  };

  /** Stores a notification for each argument, and pushes them to the phone as one message. */
  function send(...changes: Partial<NotificationRecord>[]) {
    const items = changes.map((change) => {
      records.unshift({
        id: newId(),
        userId: directory.me.id,
        seq: mine().length + 1,
        kind: 'task',
        title: 'New task for you',
        body: 'Robin Hale assigned WO-1001: Leaking pipe.',
        targetType: 'work_order',
        targetId: newId(),
        read: false,
        at: new Date().toISOString(),
        ...change,
      });
      return { ...records[0] };
    });
    listener?.({ kind: 'notifications', items });
  }

  function endSignIn() {
    directory.tokens.clear();
    listener?.({ kind: 'signInEnded' });
  }

  const routes: FakeRoutes = {
    listNotifications({ cursor = Infinity, limit }) {
      const older = mine().filter(({ seq }) => seq < cursor);
      const nextCursor = older.length > limit ? String(older[limit - 1].seq) : null;
      return { items: older.slice(0, limit), nextCursor, unread: unread() };
    },
    markNotificationsRead({ ids = [], upToSeq = 0 }) {
      for (const each of mine()) each.read ||= ids.includes(each.id) || each.seq <= upToSeq;
      return { unread: unread() };
    },
    registerDeviceToken: () => ({
      cursor: mine().length,
      signIn: { id: newId(), cursor: mine().length },
    }),
    pullNotifications: ({ after }) => ({
      items: mine().reverse().slice(after),
      cursor: mine().length,
      more: false,
    }),
  };
  return { records, routes, push, send, endSignIn };
}
