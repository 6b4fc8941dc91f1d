import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Parts } from '../parts.ts';
import { SilenceError } from './errors.ts';

const pingEveryMs = 500;
const answerWithinMs = 2500;
const firstRetryMs = 100;
const longestRetryMs = 500;

/** Sleeps, or stops sleeping on the signal. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
  return sleep(ms, undefined, { signal }).catch(() => {});
}

async function ping(client: pg.Client): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise((_resolve, reject) => {
    // By way of setImmediate, so that an answer which came while this process was busy is read first.
    timer = setTimeout(() => setImmediate(reject, new SilenceError()), answerWithinMs);
  });
  await Promise.race([client.query('select'), silence]).finally(() => clearTimeout(timer));
}

/**
 * Keeps a connection outside the pool, and pings it: one that a firewall or a failover has cut
 * reports nothing by itself. While it is silent, calls fail at once. Gives the function that stops it.
 */
export function keepHeartbeat(
  { db, log }: Parts,
  onConnected: (client: pg.Client) => Promise<void>,
): () => Promise<void> {
  const stopped = new AbortController();
  let interrupted = new AbortController();
  let retryMs = firstRetryMs;

  async function beatUntilLost(client: pg.Client): Promise<void> {
    const lost = (interrupted = new AbortController());
    client.on('error', (error) => lost.abort(error));
    await client.connect();
    db.breaker.reset();
    await onConnected(client);
    retryMs = firstRetryMs;
    while (!stopped.signal.aborted) {
      lost.signal.throwIfAborted();
      await ping(client);
      await pause(pingEveryMs, lost.signal);
    }
  }

  async function keepConnecting(): Promise<void> {
    while (!stopped.signal.aborted) {
      const client = new pg.Client({
        ...db.$client.options,
        application_name: 'sitehand listener',
      });
      await beatUntilLost(client).catch((err: unknown) => {
        if (err instanceof SilenceError) db.breaker.trip();
        log.warn({ err }, 'no connection to the database; trying again');
      });
      await client.end();
      await pause(retryMs, stopped.signal);
      retryMs = Math.min(2 * retryMs, longestRetryMs);
    }
  }

  const running = keepConnecting();
  return () => {
    stopped.abort();
    interrupted.abort();
    return running;
  };
}
