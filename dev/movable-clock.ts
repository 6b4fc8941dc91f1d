import type { Clock } from '../server/src/parts.ts';

interface MovableClock extends Clock {
  set: (to: Date | string) => void;
  advance: (ms: number) => void;
}

/** Keeps running from wherever it is put. */
export function movableClock(): MovableClock {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    set: (to) => void (aheadMs = new Date(to).getTime() - Date.now()),
    advance: (ms) => void (aheadMs += ms),
  };
}
