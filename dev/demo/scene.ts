import { Temporal } from 'temporal-polyfill';
import type { Database } from '../../server/src/db/database.ts';
import type { Caller } from '../caller.ts';
import type { DemoIds } from './directory.ts';
import { demoFacility, type PersonKey } from './people.ts';

export interface Demo {
  db: Database;
  ids: DemoIds;
  /** Calls the real API as that person. */
  as: Record<PersonKey, Caller>;
}

/** Something that happened. All areas' scenes are played in order, with the server's clock set to each. */
export interface Scene {
  at: Date;
  play: () => Promise<unknown>;
}

export function today(): Temporal.PlainDate {
  return Temporal.Now.plainDateISO(demoFacility.timeZone);
}

/** A time (HH:mm) on the hospital's wall clock. */
export function localTime(date: Temporal.PlainDate, plainTime: string): Date {
  return new Date(
    date.toZonedDateTime({ timeZone: demoFacility.timeZone, plainTime }).epochMilliseconds,
  );
}

export function daysAgo(days: number, time: string): Date {
  return localTime(today().subtract({ days }), time);
}

export function minutesAgo(minutes: number): Date {
  return new Date(Date.now() - minutes * 60_000);
}
