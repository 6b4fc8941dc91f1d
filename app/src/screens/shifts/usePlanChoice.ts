import { addMonths, monthOf, type Named, type PlanHead } from '@sitehand/core';
import { useState } from 'react';
import { useFacilityTime, useMe, useRead, type Read } from '../../hooks';

export interface UnitMonth {
  unitId: string;
  month: string;
}

export interface PlanChoice {
  unit: Named;
  month: string;
  /** Every month on offer, newest first. */
  months: string[];
  plans: Read<{ items: PlanHead[] }>;
  planOf: (month: string) => PlanHead | undefined;
  choose: (choice: UnitMonth) => void;
}

const monthsAround = [-2, -1, 0, 1, 2, 3];
const maxSavedDays = 2000;

/** How a plan is read. A large unit's month is megabytes, too much to keep on the phone. */
export const wholeMonth = {
  large: true,
  save: ({ days }: { days: unknown[] }) => days.length <= maxSavedDays,
};

/** Which unit and month a manager is looking at. A review opens on last month while it is a draft. */
export function usePlanChoice(purpose: 'plan' | 'review', given?: UnitMonth): PlanChoice {
  const { unit: own, managedUnits } = useMe();
  // Held, or at midnight the next month would take the place of a plan with unsaved cells.
  const [thisMonth] = useState(monthOf(useFacilityTime().date()));
  const lastMonth = addMonths(thisMonth, -1);
  const [chosen, choose] = useState(given);

  const unit =
    managedUnits.find(({ id }) => id === (chosen?.unitId ?? own.id)) ?? managedUnits[0] ?? own;
  const plans = useRead('listShiftPlans', { id: unit.id });
  const heads = plans.data?.items ?? [];
  const planOf = (month: string): PlanHead | undefined =>
    heads.find((plan) => plan.month === month);
  const awaitsReview = purpose === 'review' && planOf(lastMonth)?.status === 'draft';
  const month = chosen?.month ?? (awaitsReview ? lastMonth : thisMonth);

  const months = new Set([
    ...monthsAround.map((step) => addMonths(thisMonth, step)),
    ...heads.flatMap((plan) => [plan.month, addMonths(plan.month, 1)]),
    month,
  ]);
  return { unit, month, months: [...months].sort().reverse(), plans, planOf, choose };
}
