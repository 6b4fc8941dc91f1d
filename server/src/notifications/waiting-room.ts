import { HttpError } from '../http/errors.ts';

const maxHeldPulls = 10;

/** One held pull's place. */
export interface Seat {
  /** True when there may be news, also news from before this call; false once the wait is over. */
  woken: () => Promise<boolean>;
  leave: () => void;
}

interface Sitter {
  after: number;
  wake: () => void;
  leave: () => void;
}

/** The pulls that this process holds. It is memory only, so a held pull holds no connection. */
export interface WaitingRoom {
  enter: (userId: string, after: number, waitMs: number) => Seat;
  people: () => string[];
  /** Wakes the person's pulls; given their newest `seq`, only those that are behind it. */
  wake: (userId: string, newest?: number) => void;
  /** Ends every wait, and each later one at once. */
  close: () => void;
  isClosed: () => boolean;
}

export function createWaitingRoom(): WaitingRoom {
  const sittersOf = new Map<string, Set<Sitter>>();
  let closed = false;

  function enter(userId: string, after: number, waitMs: number): Seat {
    const sitters = sittersOf.get(userId) ?? new Set();
    if (sitters.size >= maxHeldPulls) {
      throw new HttpError(429, 'too_many_pulls', `A person can hold ${maxHeldPulls} pulls at once`);
    }
    let hasNews = false;
    let resume: (() => void) | undefined;
    const sitter: Sitter = {
      after,
      wake() {
        hasNews = true;
        resume?.();
      },
      leave() {
        clearTimeout(timer);
        if (sitters.delete(sitter) && sitters.size === 0) sittersOf.delete(userId);
        resume?.();
      },
    };
    const timer = setTimeout(sitter.leave, closed ? 0 : Math.ceil(waitMs));
    sittersOf.set(userId, sitters.add(sitter));

    return {
      leave: sitter.leave,
      async woken() {
        if (!hasNews && sitters.has(sitter)) await new Promise<void>((done) => (resume = done));
        hasNews = false;
        return sitters.has(sitter);
      },
    };
  }

  return {
    enter,
    people: () => [...sittersOf.keys()],
    wake(userId, newest = Infinity) {
      for (const sitter of sittersOf.get(userId) ?? []) if (sitter.after < newest) sitter.wake();
    },
    close() {
      closed = true;
      for (const sitters of sittersOf.values()) for (const sitter of sitters) sitter.leave();
    },
    isClosed: () => closed,
  };
}
