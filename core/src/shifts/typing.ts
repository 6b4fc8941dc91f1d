import { z } from 'zod';
import { clockTimeSchema, type PlanDay, type TypedDay } from './days.ts';
import { typedUnder } from './plan-entry.ts';

function tidyTime(text: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)(?:[:., ]?(\d\d))?$/.exec(text.trim()) ?? [];
  const time = `${hours?.padStart(2, '0')}:${minutes}`;
  return time === '24:00' ? '00:00' : time;
}

/** A time as people type it: 8, 830, 8.30, 8,30 and 08:30 all work. */
export const typedTimeSchema = z
  .string()
  .transform(tidyTime)
  .refine((time) => clockTimeSchema.safeParse(time).success, 'Type a time such as 08:30');

/** What Copy previous week puts into a day, if anything. */
export function copiedInto(
  target: PlanDay | undefined,
  weekBefore: PlanDay | undefined,
): TypedDay | undefined {
  const kept = target?.kind === 'leave' || target?.approvedLeave || target?.source === 'attendance';
  const typed = weekBefore && typedUnder(weekBefore);
  return !kept && typed && typed.kind !== 'leave' ? typed : undefined;
}
