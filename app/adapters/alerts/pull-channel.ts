import { maxPullWaitS } from '@sitehand/core';
import type { PushChannel } from '../../src/services/push';
import { createCursorChannel, type ChannelParts } from './cursor-channel';

const answerWithinS = 10;

/** The release channel: it holds a call open to our own server, which answers when there is news. */
export function createPullChannel(parts: ChannelParts): PushChannel {
  return createCursorChannel(parts, ({ token, after, mayWait, signal }) => {
    // Waits differ a little, so that phones that connected together drift apart.
    const waitS = mayWait ? maxPullWaitS - 3 * Math.random() : 0;
    const timeoutMs = Math.round((waitS + answerWithinS) * 1000);
    return parts.api.call('pullNotifications', { token, after, waitS }, { signal, timeoutMs });
  });
}
