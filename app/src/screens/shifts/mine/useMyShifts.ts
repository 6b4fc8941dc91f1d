import { addMonths, monthOf, type Output } from '@sitehand/core';
import { useState } from 'react';
import { useFacilityTime, useNow, useRead, type Read } from '../../../hooks';

export interface MyShifts {
  read: Read<Output<'getMyShifts'>>;
  month: string;
  now: number;
  today: string;
  /** The date whose plan and records show. */
  chosen: string;
  choose: (date: string) => void;
  step: (months: number) => void;
}

export function useMyShifts(): MyShifts {
  const now = useNow();
  const today = useFacilityTime().date(now);
  const shift = useRead('getHome', {}).data?.shift;
  // After midnight, a night worker's day is still the one that their shift began on.
  const current = shift?.endsAt && now < Date.parse(shift.endsAt) ? shift.date : today;
  const [chosen = current, setChosen] = useState<string>();
  const month = monthOf(chosen);
  // The current day is not remembered, so that a tab left open moves on with it.
  const choose = (date: string): void => setChosen(date === current ? undefined : date);

  return {
    ...{ month, now, today, chosen, choose },
    read: useRead('getMyShifts', { month }),
    step(months) {
      const next = addMonths(month, months);
      choose(next === monthOf(current) ? current : `${next}-01`);
    },
  };
}
