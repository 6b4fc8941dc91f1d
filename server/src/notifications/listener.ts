import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Parts } from '../parts.ts';
import { wakeChannel } from './notify.ts';
import type { WaitingRoom } from './waiting-room.ts';

const pingEveryMs = 2000;
const answerWithinMs = 3000;
const firstRetryMs = 100;
const longestRetryMs = 2000;

/** Sleeps, or stops sleeping on the signal. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
  return sleep(ms, undefined, { signal }).catch(() => {});
}

/** Wakes the room's pulls when any process commits a notification. Gives the function that stops it. */
export function listenForNotifications({ db, log }: Parts, room: WaitingRoom): () => Promise<void> {
  const stopped = new AbortController();
  let interrupted = new AbortController();
  let retryMs = firstRetryMs;

  /** One query finds what was sent while nobody listened; a read for each pull would swamp the pool. */
  async function catchUp(client: pg.Client): Promise<void> {
    const { rows } = await client.query<{ user_id: string; seq: number }>(
      'select user_id, seq from notification_counters where user_id = any($1)',
      [room.people()],
    );
    for (const { user_id, seq } of rows) room.wake(user_id, seq);
  }

  async function listenUntilLost(client: pg.Client): Promise<void> {
    const lost = (interrupted = new AbortController());
    client.on('error', (error) => lost.abort(error));
    client.on('notification', ({ payload = '' }) => room.wake(payload));
    await client.connect();
    await client.query(`listen ${wakeChannel}`);
    await catchUp(client);
    retryMs = firstRetryMs;
    while (!stopped.signal.aborted) {
      lost.signal.throwIfAborted();
      // A connection that a firewall or a failover has cut reports nothing until it is used.
      await client.query('select');
      await pause(pingEveryMs, lost.signal);
    }
  }

  async function keepListening(): Promise<void> {
    while (!stopped.signal.aborted) {
      const client = new pg.Client({
        ...db.$client.options,
        application_name: 'sitehand listener',
        query_timeout: answerWithinMs,
      });
      await listenUntilLost(client).catch((err: unknown) => {
        log.warn({ err }, 'not listening for notifications; trying again');
      });
      await client.end();
      await pause(retryMs, stopped.signal);
      retryMs = Math.min(2 * retryMs, longestRetryMs);
    }
  }

  const running = keepListening();
  return () => {
    stopped.abort();
    interrupted.abort();
    return running;
  };
}
