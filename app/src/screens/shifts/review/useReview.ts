import {
  foldForSearch,
  maxPlanCells,
  needsReview,
  personDayKey,
  type PlanReview,
  type ReviewDay,
} from '@sitehand/core';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useRead, type Read } from '../../../hooks';
import { wholeMonth, type PlanChoice } from '../usePlanChoice';

export const lapses = ['late', 'earlyLeave', 'absent'] as const;
export type Lapse = (typeof lapses)[number];
export type DayFilter = 'mismatched' | 'all' | Lapse;

export interface Reviewing {
  /** The review's read, or the list of plans while the month has none. */
  read: Read<unknown>;
  review: PlanReview | undefined;
  nameOf: (day: ReviewDay) => string;
  filter: DayFilter;
  setFilter: (filter: DayFilter) => void;
  query: string;
  setQuery: (query: string) => void;
  shown: ReviewDay[];
  selected: ReviewDay[];
  isSelected: (day: ReviewDay) => boolean;
  toggle: (day: ReviewDay) => void;
  select: (days: ReviewDay[]) => void;
}

function passes(day: ReviewDay, filter: DayFilter): boolean {
  return filter === 'all' || (filter === 'mismatched' ? needsReview(day) : day[filter]);
}

/** A month's review, narrowed to the days that the manager asks for, and those selected in it. */
export function useReview({ month, plans, planOf }: PlanChoice): Reviewing {
  const id = planOf(month)?.id;
  const read = useRead('reviewShiftPlan', id ? { id } : null, wholeMonth);
  const review = read.data;
  const [filter, setFilter] = useState<DayFilter>('mismatched');
  const [query, setQuery] = useState('');
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const sought = useDeferredValue(foldForSearch(query));
  const drawnFilter = useDeferredValue(filter);

  const names = useMemo(
    () => new Map(review?.people.map((person) => [person.id, person.fullName])),
    [review],
  );
  const transferable = useMemo(
    () => review?.days.filter((day) => day.transferable) ?? [],
    [review],
  );
  const shown = useMemo(() => {
    const { people = [], days = [] } = review ?? {};
    const found = people.filter(({ fullName }) => foldForSearch(fullName).includes(sought));
    const ids = new Set(found.map((person) => person.id));
    return days.filter((day) => passes(day, drawnFilter) && ids.has(day.userId));
  }, [drawnFilter, review, sought]);

  const toggle = useCallback((day: ReviewDay) => {
    setKeys((before) => {
      const after = new Set(before);
      return after.delete(personDayKey(day)) ? after : after.add(personDayKey(day));
    });
  }, []);
  const isSelected = (day: ReviewDay): boolean => day.transferable && keys.has(personDayKey(day));

  return {
    ...{ review, filter, setFilter, query, setQuery, shown, isSelected, toggle },
    read: id ? read : plans,
    nameOf: ({ userId }) => names.get(userId) ?? '',
    selected: transferable.filter(isSelected),
    select: (days) =>
      setKeys(
        new Set(
          days
            .filter((day) => day.transferable)
            .slice(0, maxPlanCells)
            .map(personDayKey),
        ),
      ),
  };
}
