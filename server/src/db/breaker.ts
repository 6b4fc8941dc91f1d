import pg from 'pg';
import { SilenceError } from './errors.ts';

/** Spares calls the wait for a database that is known not to answer. */
export interface Breaker {
  /** Fails every connection of the pool, and each new one until `reset`. */
  trip: () => void;
  reset: () => void;
}

/** `Client` is for the pool to make its connections with. */
export function createBreaker(): Breaker & { Client: typeof pg.Client } {
  const clients = new Set<pg.Client>();
  let tripped = false;
  const fail = (client: pg.Client): void =>
    void client.connection.stream.destroy(new SilenceError());

  return {
    Client: class extends pg.Client {
      constructor(config?: string | pg.ClientConfig) {
        super(config);
        clients.add(this.once('end', () => clients.delete(this)));
        if (tripped) process.nextTick(fail, this);
      }
    },
    trip() {
      tripped = true;
      clients.forEach(fail);
    },
    reset() {
      tripped = false;
    },
  };
}
