import type { NotificationRecord } from '@sitehand/core';
import { newId, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

export function fakeNotifications(directory: FakeDirectory) {
  /** Newest first. */
  const records: NotificationRecord[] = [];
  const mine = () => records.filter(({ userId }) => userId === directory.me.id);
  const unread = () => mine().filter(({ read }) => !read).length;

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
  return { records, routes };
}
