import dayjs from 'dayjs';
import type { DateTimePickerProps } from '../../src/services/date-time-picker';

type Mode = DateTimePickerProps['mode'];

// The library speaks in instants and shows them in the phone's zone, so both ways go by that zone.

/** A date becomes its noon, and a time falls on a day when no country moved its clocks. */
function instantOf(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value} 12:00` : `2020-06-15 ${value}`).toDate();
}

export function valueOf(mode: Mode, instant: Date): string {
  return dayjs(instant).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function nativeValues({ mode, value, earliest }: DateTimePickerProps): {
  mode: Mode;
  value: Date;
  minimumDate?: Date;
} {
  return {
    mode,
    value: instantOf(mode, value),
    minimumDate: earliest ? dayjs(earliest).toDate() : undefined,
  };
}
