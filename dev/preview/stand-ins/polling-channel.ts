import { maxPageSize } from '@sitehand/core';
import {
  createCursorChannel,
  type ChannelParts,
} from '../../../app/adapters/alerts/cursor-channel';
import { pause } from '../../../app/adapters/alerts/keep-trying';
import type { PushChannel } from '../../../app/src/services/push';

/** The local channel: it asks `GET /notifications` for newer ones every few seconds. */
export function createPollingChannel(parts: ChannelParts, everyMs = 5000): PushChannel {
  return createCursorChannel(parts, async ({ after, mayWait, signal }) => {
    if (mayWait) await pause(everyMs, signal);
    const input = { after, limit: maxPageSize };
    const { data, error } = await parts.api.call('listNotifications', input, { signal });
    if (error) return { error };
    const { items, nextCursor } = data;
    return { data: { items, cursor: items.at(-1)?.seq ?? after, more: nextCursor !== null } };
  });
}
