import { dayMs, type WallClock } from '@sitehand/core';
import type { FacilityTime } from '../../utils/facility-time';

/** For hours and overlaps of cells that are not saved yet. What is saved, the server works out. */
export function wallClockFrom(clock: FacilityTime): WallClock {
  const offsetAt = (at: number): number => clock.local(at).valueOf() - at;
  return {
    readingAt: (at) => ({ date: clock.date(at), time: clock.time(at) }),
    instantOf(date, time) {
      const reading = Date.parse(`${date}T${time}:00Z`);
      const [before, after] = [offsetAt(reading - dayMs), offsetAt(reading + dayMs)];
      const holds = (offset: number): boolean => offsetAt(reading - offset) === offset;
      return reading - ([before, after].find(holds) ?? before);
    },
  };
}
