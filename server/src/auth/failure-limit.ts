import { RateLimiterMemory } from 'rate-limiter-flexible';
import { HttpError } from '../http/errors.ts';

const failuresPerMinute = 100;

type Limited = <Result>(address: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Counts only failures, because a whole site signs in from one address. */
export function limitFailures(): Limited {
  const failures = new RateLimiterMemory({ points: failuresPerMinute, duration: 60 });

  return async (address, attempt) => {
    if ((await failures.get(address))?.remainingPoints === 0) {
      throw new HttpError(429, 'too_many_failures', 'Too many failed sign-ins, wait a minute');
    }
    return attempt().catch(async (error: unknown) => {
      if (error instanceof HttpError) await failures.penalty(address);
      throw error;
    });
  };
}
