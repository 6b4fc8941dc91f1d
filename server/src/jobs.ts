import type { Parts } from './parts.ts';

export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<void>;
  /** Waits for what `run` began and left running, when the server stops. */
  finish?: () => Promise<void>;
}

/** Runs the job unless another process is running it. */
async function runAlone({ db }: Parts, job: Job): Promise<void> {
  const client = await db.$client.connect();
  let failed = true;
  try {
    const lock = await client.query('select where pg_try_advisory_lock(hashtext($1))', [job.name]);
    if (lock.rowCount) {
      await job.run();
      await client.query('select pg_advisory_unlock(hashtext($1))', [job.name]);
    }
    failed = false;
  } finally {
    // After a failure the connection is closed, which frees the lock whatever state it is in.
    client.release(failed);
  }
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
