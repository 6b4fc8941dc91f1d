import { sql } from 'drizzle-orm';
import type { Parts } from './parts.ts';

export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<void>;
  /** Waits for what `run` began and left running, when the server stops. */
  finish?: () => Promise<void>;
}

/**
 * Runs the job unless another process is running it. The lock is a transaction's, which the database
 * soon ends if this process vanishes. A session's lock would hold the job up for hours.
 */
function runAlone({ db }: Parts, job: Job): Promise<void> {
  return db.transaction(async (tx) => {
    const lock = await tx.execute(
      sql`select where pg_try_advisory_xact_lock(hashtext(${job.name}))`,
    );
    if (lock.rowCount) await job.run();
  });
}

/** Runs the job now and then periodically. Gives the function that stops it. */
export function schedule(parts: Parts, job: Job): () => Promise<void> {
  let running: Promise<void> | undefined;
  function tick(): void {
    running ??= runAlone(parts, job)
      .catch((err: unknown) => parts.log.error({ err, job: job.name }, 'periodic work failed'))
      .finally(() => (running = undefined));
  }
  const timer = setInterval(tick, job.everyMs);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
    await job.finish?.();
  };
}
