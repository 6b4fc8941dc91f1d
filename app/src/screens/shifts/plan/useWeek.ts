import { monthOf, weeksOfMonth } from '@sitehand/core';
import { useMemo, useState } from 'react';
import { useFacilityTime } from '../../../hooks';
import { longDate } from '../day-text';

export interface WeekDay {
  date: string;
  /** "Saturday 13 February" */
  name: string;
}

export interface Week {
  days: WeekDay[];
  /** From 0. */
  place: number;
  count: number;
  goTo: (place: number) => void;
}

/** The week of a month that the grid shows: at first that of `sought` or today, or else its first. */
export function useWeek(month: string, sought?: string): Week {
  const today = useFacilityTime().date();
  const [chosen, choose] = useState<{ month: string; place: number }>();
  const weeks = useMemo(
    () => weeksOfMonth(month).map((dates) => dates.map((date) => ({ date, name: longDate(date) }))),
    [month],
  );
  const wanted = sought ?? today;
  const opensOn = monthOf(wanted) === month ? wanted : `${month}-01`;
  const place =
    chosen?.month === month
      ? chosen.place
      : weeks.findIndex((days) => days.some(({ date }) => date === opensOn));
  return {
    days: weeks[place]!,
    place,
    count: weeks.length,
    goTo: (other) => choose({ month, place: other }),
  };
}
