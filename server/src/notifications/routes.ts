import type { Routes } from '../http/handler.ts';
import { createSlowLane } from '../http/slow-lane.ts';
import type { Parts } from '../parts.ts';
import { registerDevice } from './devices.ts';
import { prepareInbox } from './inbox.ts';
import { preparePull } from './pull.ts';
import type { WaitingRoom } from './waiting-room.ts';

export function notificationRoutes(parts: Parts, room: WaitingRoom): Routes<'notifications'> {
  const inbox = prepareInbox(parts.db);
  const slowLane = createSlowLane();
  const pull = preparePull(parts, room, slowLane);
  return {
    listNotifications: async ({ actor, input }) => ({
      ...(await inbox.page(actor.id, input)),
      unread: await inbox.countUnread(actor.id),
    }),
    async markNotificationsRead({ actor, input }) {
      await inbox.markRead(actor.id, input);
      return { unread: await inbox.countUnread(actor.id) };
    },
    registerDeviceToken: ({ actor, input, res }) =>
      slowLane(res, () => registerDevice(parts.db, actor, input)),
    pullNotifications: ({ actor, input, res }) => pull(actor, input, res),
  };
}
