import { refuse, type Refusal } from '../refusal.ts';
import type { AttendanceType } from './contract.ts';

/** Records alternate, whatever their dates: a night shift clocks out on the next day. */
export function nextAttendanceType(last?: { type: AttendanceType } | null): AttendanceType {
  return last?.type === 'in' ? 'out' : 'in';
}

export function outOfTurn(type: AttendanceType): Refusal<'already_in' | 'not_in'> {
  return type === 'in'
    ? refuse(422, 'already_in', 'You are already clocked in')
    : refuse(422, 'not_in', 'You are not clocked in');
}
