import { refuse, type Refusal, type Ruling } from '../refusal.ts';
import { describeLeaveDates } from '../requests/leave.ts';
import { addDays, addMonths, datesIn, overlaps, type WallClock } from './calendar.ts';
import type { PlanHead, PlanReview } from './contract.ts';
import type { PersonDay, ReviewDay } from './days.ts';
import { shiftSpan, type PlanEntry } from './plan-entry.ts';

function nameOfDate(date: string): string {
  return describeLeaveDates({ leaveStart: date, leaveEnd: date }, date);
}

/** "Alex Morgan, 3 December: …", with the day beside it for a program to read. */
export function aboutDay(
  refusal: Refusal,
  fullName: string,
  { userId, date }: PersonDay,
): Refusal & PersonDay {
  const message = `${fullName}, ${nameOfDate(date)}: ${refusal.message}`;
  return { ...refusal, userId, date, message };
}

export function mayChangePlan({ status }: Pick<PlanHead, 'status'>): Ruling {
  return status === 'draft'
    ? { ok: true }
    : refuse(409, 'plan_finalized', 'This month is finalized and cannot be changed');
}

/** A transferred day can run for 50 hours: a whole day as planned, and 26 hours more. */
export const overlapReachDays = 3;

/** A newly typed shift may overlap neither the typed nor the transferred times of another day. */
export function mayTypeDay(
  { date, typed }: Pick<PlanEntry, 'date' | 'typed'>,
  entryOn: (date: string) => Pick<PlanEntry, 'typed' | 'transfer'> | undefined,
  wall: WallClock,
): Ruling {
  const span = shiftSpan(date, typed, wall);
  if (!span) return { ok: true };
  const reach = { first: addDays(date, -overlapReachDays), last: addDays(date, overlapReachDays) };
  const clash = datesIn(reach).find((near) => {
    const other = near !== date && entryOn(near);
    const spans = other ? [shiftSpan(near, other.typed, wall), other.transfer] : [];
    return spans.some((taken) => taken && overlaps(span, taken));
  });
  return clash
    ? refuse(422, 'shifts_overlap', `This overlaps the shift of ${nameOfDate(clash)}`)
    : { ok: true };
}

function whyNotTransferable(day: ReviewDay | undefined): string {
  if (!day?.firstIn) return 'There is no clock-in to transfer';
  if (!day.lastOut) return 'There is no clock-out to transfer';
  if (day.source === 'attendance') return 'This day is already transferred';
  return 'Only a day that is over and differs from the plan can be transferred';
}

export function mayTransferDay(day: ReviewDay | undefined): Ruling<{ day: ReviewDay }> {
  return day?.transferable
    ? { ok: true, day }
    : refuse(422, 'not_transferable', whyNotTransferable(day));
}

/** When the month's last date has passed on each of these clocks, and its last shift has ended. */
export function monthOverAt(
  month: string,
  walls: readonly WallClock[],
  days: readonly ReviewDay[],
): string {
  const next = `${addMonths(month, 1)}-01`;
  const ends = [
    ...walls.map((wall) => new Date(wall.instantOf(next, '00:00')).toISOString()),
    ...days.map(({ endsAt }) => endsAt ?? ''),
  ];
  return ends.reduce((latest, end) => (end > latest ? end : latest));
}

export function mayFinalizePlan(plan: Pick<PlanReview, 'status' | 'overAt'>, now: number): Ruling {
  return plan.overAt && now < Date.parse(plan.overAt)
    ? refuse(422, 'month_not_over', 'A month can be finalized once its last day and shift are over')
    : mayChangePlan(plan);
}
