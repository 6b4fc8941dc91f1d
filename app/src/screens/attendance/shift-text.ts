import { hourMs, type CurrentShift } from '@sitehand/core';
import { i18next } from '../../i18n';
import { formatDuration, minuteOf } from '../../utils/facility-time';

const t = i18next.getFixedT(null, 'attendance', 'shift');

/** Further from a shift than this, an arrival is not for that shift. */
export const beforeShiftMs = 3 * hourMs;

/** "Shift 08:00–16:00", "Day off" or "On leave" */
export function shiftLine({ kind, start, end }: CurrentShift): string {
  return t(kind, { start: start ?? '', end: end ?? '' });
}

/** How an arrival stands to the shift, or nothing where it is on the minute or for no shift. */
export function arrivalLine(at: string, shift: CurrentShift | null): string | undefined {
  if (!shift?.startsAt || !shift.endsAt || at >= shift.endsAt) return undefined;
  const earlyMs = Date.parse(shift.startsAt) - minuteOf(at);
  if (earlyMs === 0 || earlyMs > beforeShiftMs) return undefined;
  return t(earlyMs > 0 ? 'early' : 'late', { gap: formatDuration(Math.abs(earlyMs)) });
}
