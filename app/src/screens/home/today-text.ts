import type { CurrentShift, HomeSummary } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { Badge } from '../../components';
import { i18next } from '../../i18n';
import { formatDuration, minuteOf, type FacilityTime } from '../../utils/facility-time';
import { beforeShiftMs, shiftLine } from '../attendance/shift-text';
import { inSince } from '../attendance/verdict-text';

interface TodayText {
  title: string;
  hint: string;
  badge?: Badge;
  /** The same, for a card of half the width. */
  brief: { value: string; label: string };
}

const t = i18next.getFixedT(null, 'home', 'today');

function countdown(shift: CurrentShift | null, now: number): Badge | undefined {
  if (!shift?.startsAt || !shift.endsAt || now >= Date.parse(shift.endsAt)) return undefined;
  const untilMs = Date.parse(shift.startsAt) - minuteOf(now);
  if (untilMs > beforeShiftMs) return undefined;
  return untilMs > 0
    ? { glyph: Clock, tone: 'warn', label: t('startsIn', { gap: formatDuration(untilMs) }) }
    : { glyph: Clock, tone: 'bad', label: t('started') };
}

/** It follows the last record, whatever its date. */
export function todayText(
  { lastRecord, shift }: HomeSummary,
  clock: FacilityTime,
  now: number,
): TodayText {
  const plan = shift && shiftLine(shift);
  if (!lastRecord || (lastRecord.type === 'out' && clock.daysAgo(lastRecord.at) > 0)) {
    return {
      title: t('notYet'),
      hint: plan ?? t('notYetHint'),
      badge: countdown(shift, now),
      brief: { value: t('notIn'), label: plan ?? t('noShift') },
    };
  }

  const time = clock.time(lastRecord.at);
  if (lastRecord.type === 'out') {
    // A night worker clocks out in the morning of the day on which the next shift starts.
    const next = (shift?.startsAt ?? '') > lastRecord.at ? countdown(shift, now) : undefined;
    return {
      title: t('out'),
      hint: plan ?? t('outHint'),
      badge: next ?? { tone: 'neutral', label: t('outBadge', { time }) },
      brief: { value: t('notIn'), label: t('outAt', { time }) },
    };
  }

  const since = inSince(lastRecord, clock);
  const sinceToday = clock.daysAgo(lastRecord.at) === 0;
  return {
    title: t('onSiteFor', { stay: formatDuration(now - Date.parse(lastRecord.at)) }),
    hint: sinceToday ? (plan ?? t('noShift')) : since,
    badge: sinceToday ? { tone: 'good', glyph: Check, label: t('inBadge', { time }) } : undefined,
    brief: { value: t('onSite'), label: since },
  };
}
