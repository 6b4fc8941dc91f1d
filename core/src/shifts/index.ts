export {
  addDays,
  addMonths,
  datesIn,
  mondayOf,
  monthOf,
  rangeOfMonth,
  weeksOfMonth,
  type DateRange,
  type Span,
  type WallClock,
} from './calendar.ts';
export * from './contract.ts';
export * from './days.ts';
export {
  currentShiftAmong,
  planDayOf,
  typedByEdit,
  typedUnder,
  type PlanEntry,
} from './plan-entry.ts';
export * from './review.ts';
export * from './rulings.ts';
export type { ClockEvent } from './stays.ts';
export * from './typing.ts';
