import type { NotificationRecord, Output } from '@sitehand/core';
import type { Services } from '../../src/services';
import type { Answer, ApiFailure } from '../../src/services/api';
import type { PushChannel, PushMessage } from '../../src/services/push';
import { loadBookmark, saveBookmark, type Bookmark } from './bookmark';
import { keepTrying } from './keep-trying';

export interface ChannelParts extends Pick<Services, 'api' | 'device' | 'network' | 'storage'> {
  platform: string;
}

interface Question {
  token: string;
  after: number;
  /** False while catching up, when the answer is wanted at once even if it is empty. */
  mayWait: boolean;
  signal: AbortSignal;
}

type AskForNews = (question: Question) => Promise<Answer<Output<'pullNotifications'>>>;

/** A channel that asks, again and again, for what follows the last notification that it delivered. */
export function createCursorChannel(parts: ChannelParts, ask: AskForNews): PushChannel {
  const { api, platform, storage } = parts;
  let listener: ((message: PushMessage) => void) | undefined;
  let running: AbortController | undefined;

  function follow({ token, ...place }: Bookmark, run: AbortController): Promise<void> {
    let registered = false;
    const gathered: NotificationRecord[] = [];

    async function register(signal: AbortSignal): Promise<ApiFailure | undefined> {
      const { data, error } = await api.call(
        'registerDeviceToken',
        { token, platform },
        { signal },
      );
      if (error) return error;
      if (data.signIn.id !== place.signInId) {
        place = { signInId: data.signIn.id, cursor: data.signIn.cursor };
      }
      registered = true;
      return undefined;
    }

    async function receive(signal: AbortSignal, mayWait: boolean): Promise<ApiFailure | undefined> {
      const { data, error } = await ask({ token, after: place.cursor, mayWait, signal });
      if (error || signal.aborted || data.cursor === place.cursor) return error;
      place.cursor = data.cursor;
      gathered.push(...data.items);
      if (data.more) return undefined;
      saveBookmark(storage, { token, ...place });
      if (gathered.length > 0) listener?.({ kind: 'notifications', items: gathered.splice(0) });
      return undefined;
    }

    return keepTrying(parts, run.signal, async (signal, afterFailure) => {
      const error = await (registered
        ? receive(signal, !afterFailure && gathered.length === 0)
        : register(signal));
      if (signal.aborted) return false;
      if (error?.status === 404) registered = false;
      if (error?.status === 401) {
        run.abort();
        listener?.({ kind: 'signInEnded' });
      }
      return !error;
    });
  }

  return {
    async register() {
      running?.abort();
      const run = (running = new AbortController());
      const bookmark = await loadBookmark(parts);
      void follow(bookmark, run);
      return bookmark.token;
    },
    onMessage(next) {
      listener = next;
      return () => {
        if (listener !== next) return;
        listener = undefined;
        running?.abort();
      };
    },
  };
}
