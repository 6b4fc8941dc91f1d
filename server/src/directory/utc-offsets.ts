import type { UtcOffset } from '@sitehand/core';
import { Temporal } from 'temporal-polyfill';

const yearsBack = 10;
const yearsAhead = 3;
const known = new Map<string, UtcOffset[]>();

function listOffsets(timeZone: string, year: number): UtcOffset[] {
  const offsets: UtcOffset[] = [];
  let change: Temporal.ZonedDateTime | null = Temporal.ZonedDateTime.from({
    timeZone,
    year: year - yearsBack,
    month: 1,
    day: 1,
  });
  while (change && change.year < year + yearsAhead) {
    offsets.push({
      from: new Date(change.epochMilliseconds).toISOString(),
      minutes: change.offsetNanoseconds / 60e9,
    });
    change = change.getTimeZoneTransition('next');
  }
  return offsets;
}

/** Phones reject some zone names and carry old rules, so they are told the offsets instead. */
export function utcOffsetsAround(now: Date, timeZone: string): UtcOffset[] {
  const year = now.getUTCFullYear();
  const key = `${year} ${timeZone}`;
  const offsets = known.get(key) ?? listOffsets(timeZone, year);
  known.set(key, offsets);
  return offsets;
}
