import { minuteMs, type UtcOffset } from '@sitehand/core';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { i18next } from '../i18n';

dayjs.extend(utc);

/** ISO text or epoch milliseconds. */
type Instant = string | number;

/** Times as the facility's wall clock shows them, whatever the phone's own zone and clock say. */
export interface FacilityTime {
  /** The wall-clock reading, for formatting; now by default. */
  local: (at?: Instant) => Dayjs;
  /** "2027-01-12"; today by default. */
  date: (at?: Instant) => string;
  /** "07:56" */
  time: (at: Instant) => string;
  /** "Today", "Yesterday", "8 Jan" or "8 Jan 2026" */
  day: (at: Instant) => string;
  /** "Today, 07:56" */
  dayAndTime: (at: Instant) => string;
  /** The time for today, otherwise the day. */
  brief: (at: Instant) => string;
  /** The time, after its day unless that is today. */
  stamp: (at: Instant) => string;
  daysAgo: (at: Instant) => number;
}

/** A date (YYYY-MM-DD) or month (YYYY-MM), for arithmetic and formatting that no zone can shift. */
export function calendarDay(date: string): Dayjs {
  return dayjs.utc(date);
}

/** The start of the minute that a clock shows, so that a gap agrees with the times beside it. */
export function minuteOf(at: Instant): number {
  return new Date(at).setUTCSeconds(0, 0);
}

/** "2 h 28 min", "8 h" or "5 min" */
export function formatDuration(ms: number): string {
  const all = Math.max(0, Math.floor(ms / minuteMs));
  const [hours, minutes] = [Math.floor(all / 60), all % 60];
  if (!hours) return i18next.t('time.minutes', { minutes });
  return i18next.t(minutes ? 'time.hoursAndMinutes' : 'time.hours', { hours, minutes });
}

export function facilityTime(offsets: UtcOffset[], now: () => number): FacilityTime {
  const newestFirst = offsets.map(({ from, minutes }) => ({ from: Date.parse(from), minutes }));
  newestFirst.reverse();

  function local(at: Instant = now()): Dayjs {
    const ms = new Date(at).getTime();
    const offset = newestFirst.find(({ from }) => from <= ms) ?? offsets[0];
    return dayjs.utc(ms + (offset?.minutes ?? 0) * minuteMs);
  }
  const time = (at: Instant): string => local(at).format('HH:mm');
  const daysAgo = (at: Instant): number =>
    local().startOf('day').diff(local(at).startOf('day'), 'day');

  function day(at: Instant): string {
    const ago = daysAgo(at);
    if (ago === 0) return i18next.t('time.today');
    if (ago === 1) return i18next.t('time.yesterday');
    return local(at).format(local(at).year() === local().year() ? 'D MMM' : 'D MMM YYYY');
  }

  const dayAndTime = (at: Instant): string =>
    i18next.t('time.dayAndTime', { day: day(at), time: time(at) });

  return {
    local,
    time,
    day,
    daysAgo,
    dayAndTime,
    date: (at) => local(at).format('YYYY-MM-DD'),
    brief: (at) => (daysAgo(at) === 0 ? time(at) : day(at)),
    stamp: (at) => (daysAgo(at) === 0 ? time(at) : dayAndTime(at)),
  };
}
