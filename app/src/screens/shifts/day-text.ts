import {
  monthOf,
  shiftToleranceMs,
  type PlanDay,
  type ReviewDay,
  type TypedDay,
  type WorkedTimes,
} from '@sitehand/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { Badge } from '../../components';
import { i18next } from '../../i18n';
import type { Tone } from '../../themes';
import { calendarDay, formatDuration, minuteOf } from '../../utils/facility-time';

const t = i18next.getFixedT(null, 'shifts');

export const longDate = (date: string): string => calendarDay(date).format('dddd D MMMM');
export const shortDate = (date: string): string => calendarDay(date).format('ddd D MMM');
export const monthName = (month: string): string => calendarDay(month).format('MMMM YYYY');

/** A week: "8–14 February" or "28 Dec – 3 Jan" */
export function datesText(first: string, last: string): string {
  const [from, to] = [calendarDay(first), calendarDay(last)];
  if (monthOf(first) !== monthOf(last)) return `${from.format('D MMM')} – ${to.format('D MMM')}`;
  return `${from.date()}–${to.format('D MMMM')}`;
}

export function plannedText({ kind, start, end }: TypedDay): string {
  return kind === 'shift' ? `${start}–${end}` : t(`kind.${kind}`);
}

export function workedText({ inTime, outTime }: WorkedTimes): string {
  if (!inTime) return t('day.noRecord');
  return outTime ? `${inTime}–${outTime}` : t('day.from', { time: inTime });
}

export function transferText({ typed, transferredBy: name }: PlanDay): string {
  return t('day.transfer', { name, typed: typed ? plannedText(typed) : t('kind.leave') });
}

export function totalText(days: readonly (PlanDay | undefined)[]): string {
  const total = days.reduce((sum, day) => sum + (day?.lengthMs ?? 0), 0);
  return total ? formatDuration(total) : i18next.t('time.hours', { hours: 0 });
}

/** Counted between whole minutes, so that it agrees with the two times that are shown. */
export function durationText(from: string, to: string): string {
  return formatDuration(minuteOf(to) - minuteOf(from));
}

/** Days, evenings and nights differ at a glance. */
export function toneOf({ kind, start }: TypedDay): Tone {
  if (!start) return kind === 'leave' ? 'away' : 'neutral';
  if (start < '04:00' || start >= '19:00') return 'warn';
  return start < '12:00' ? 'good' : 'info';
}

export const badgeLooks = {
  late: { tone: 'warn', glyph: Clock },
  earlyLeave: { tone: 'info', glyph: LogOut },
  absent: { tone: 'bad', glyph: UserX },
  missingOut: { tone: 'bad', glyph: CircleAlert },
  longer: { tone: 'away', glyph: ClockPlus },
  unplanned: { tone: 'away', glyph: ClockPlus },
  extra: { tone: 'away', glyph: ClockPlus },
  transferred: { tone: 'good', glyph: ArrowRightLeft },
  onTime: { tone: 'good', glyph: Check },
} as const satisfies Record<string, Omit<Badge, 'label'>>;

/** Seconds show only where whole minutes could read as within the tolerance. */
function lapseText(from: string, to: string): string {
  const seconds = Math.ceil((Date.parse(to) - Date.parse(from) - shiftToleranceMs) / 1000);
  if (seconds >= 60) return durationText(from, to);
  return t('badge.andSeconds', { duration: formatDuration(shiftToleranceMs), seconds });
}

function badge(name: keyof typeof badgeLooks, from?: string | null, to?: string | null): Badge {
  const label = t(`badge.${name}`);
  return {
    ...badgeLooks[name],
    label: from && to ? t('badge.by', { badge: label, duration: lapseText(from, to) }) : label,
  };
}

/** Mismatched with none of the three badges: the person came early, stayed on or had no shift. */
function workedMore(day: ReviewDay): boolean {
  return day.mismatched && !day.late && !day.earlyLeave;
}

export function badgesOf(day: ReviewDay): Badge[] {
  const badges = [
    day.late && badge('late', day.startsAt, day.firstIn),
    day.earlyLeave && badge('earlyLeave', day.lastOut, day.endsAt),
    day.absent && badge('absent'),
    day.missingOut && badge('missingOut'),
    workedMore(day) && badge(day.kind === 'shift' ? 'longer' : 'unplanned'),
    day.extraWork.length > 0 && badge('extra'),
    day.source === 'attendance' && badge('transferred'),
  ].filter((each) => each !== false);
  return !badges.length && day.firstIn && day.kind === 'shift' ? [badge('onTime')] : badges;
}
