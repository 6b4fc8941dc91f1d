import { dayMs } from '../durations.ts';
import { refuse, type Refusal, type Ruling } from '../refusal.ts';

export const maxLeaveDays = 366;

/** Whole days, both included. */
export interface LeaveDates {
  leaveStart: string;
  leaveEnd: string;
}

const monthNames =
  'January February March April May June July August September October November December';

export function leaveDayCount({ leaveStart, leaveEnd }: LeaveDates): number {
  return (Date.parse(leaveEnd) - Date.parse(leaveStart)) / dayMs + 1;
}

/** ["25", "January", "2027"] */
function wordsOf(date: string): (string | undefined)[] {
  const [year, month, day] = date.split('-');
  return [String(Number(day)), monthNames.split(' ')[Number(month) - 1], year];
}

/** "25–27 January 2027" or "30 January – 2 February 2027". It leaves out the year of `today`. */
export function describeLeaveDates({ leaveStart, leaveEnd }: LeaveDates, today = ''): string {
  const [start, end] = [wordsOf(leaveStart), wordsOf(leaveEnd)];
  if (start[2] !== end[2]) return `${start.join(' ')} – ${end.join(' ')}`;
  const last = end.slice(0, today.slice(0, 4) === end[2] ? 2 : 3).join(' ');
  if (start[1] !== end[1]) return `${start[0]} ${start[1]} – ${last}`;
  return leaveStart === leaveEnd ? last : `${start[0]}–${last}`;
}

/** "25–27 January, 3 days" */
export function describeLeave(dates: LeaveDates, today?: string): string {
  const days = leaveDayCount(dates);
  return `${describeLeaveDates(dates, today)}, ${days} ${days === 1 ? 'day' : 'days'}`;
}

export const noApproverCode = 'no_approver';

/** Takes the managers of the requester's unit, nearest first. Nobody decides their own leave. */
export function chooseLeaveApprover<Manager extends { id: string }>(
  managers: Manager[],
  requesterId: string,
): Ruling<{ approver: Manager }> {
  const approver = managers.find(({ id }) => id !== requesterId);
  return approver
    ? { ok: true, approver }
    : refuse(422, noApproverCode, 'No approver found, contact IT');
}

export function leaveOverlaps(standing: LeaveDates & { status: string }): Refusal {
  const message = `These dates overlap your ${standing.status} leave of ${describeLeaveDates(standing)}`;
  return refuse(422, 'leave_overlap', message);
}
