import type { Response } from 'express';
import pLimit from 'p-limit';
import { HttpError } from './errors.ts';

const queriesAtOnce = 3;

export type SlowLane = <Result>(res: Response, query: () => Promise<Result>) => Promise<Result>;

/**
 * A queue for the queries of calls that no person waits on. After an outage every phone makes one
 * within a second, and in the pool's own queue they would time out a clock-in behind them.
 */
export function createSlowLane(): SlowLane {
  const inTurn = pLimit(queriesAtOnce);
  return (res, query) =>
    inTurn(() => {
      if (res.closed) throw new HttpError(400, 'abandoned', 'The caller hung up');
      return query();
    });
}
