import { dayMs } from '../durations.ts';

/** From one instant up to another, in epoch milliseconds. */
export interface Span {
  from: number;
  to: number;
}

/** A facility's wall clock. Core knows no time zones, so the caller hands one in. */
export interface WallClock {
  /** A skipped time moves forward by the gap, and a repeated one is its first occurrence. */
  instantOf: (date: string, time: string) => number;
  readingAt: (instant: number) => { date: string; time: string };
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

/** Both dates are included. */
export interface DateRange {
  first: string;
  last: string;
}

/** A month's dates, and so many more on each side. */
export function rangeOfMonth(month: string, marginDays = 0): DateRange {
  return {
    first: addDays(`${month}-01`, -marginDays),
    last: addDays(`${addMonths(month, 1)}-01`, marginDays - 1),
  };
}

export function datesIn({ first, last }: DateRange): string[] {
  const length = (Date.parse(last) - Date.parse(first)) / dayMs + 1;
  return Array.from({ length }, (_, index) => addDays(first, index));
}

export function mondayOf(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** The weeks that a month touches, each from Monday to Sunday. */
export function weeksOfMonth(month: string): string[][] {
  const { first, last } = rangeOfMonth(month);
  const weeks = [];
  for (let monday = mondayOf(first); monday <= last; monday = addDays(monday, 7)) {
    weeks.push(datesIn({ first: monday, last: addDays(monday, 6) }));
  }
  return weeks;
}

export function lengthOf({ from, to }: Span): number {
  return to - from;
}

/** Merely touching is no overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}

export function sharedTime(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));
}
