import type { NotificationRecord } from '@sitehand/core';
import type { Unsubscribe } from './device';

export type PushMessage =
  /** Oldest first. All that the phone missed while away comes as one message. */
  | { kind: 'notifications'; items: NotificationRecord[] }
  /** Nothing follows it until the next `register`. */
  | { kind: 'signInEnded' };

export interface PushChannel {
  /**
   * Gives this phone's token, and keeps trying to tie it to the current sign-in. From then on each
   * notification since that sign-in began is delivered once, across restarts of the app too.
   */
  register: () => Promise<string>;
  /** Sets the one listener, in place of any before it. Unsubscribing stops the channel. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
}
