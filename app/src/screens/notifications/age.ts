import { minuteMs } from '@sitehand/core';
import { i18next } from '../../i18n';

/** "now", "26 min" or "2 h" */
export function ageText(at: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(at)) / minuteMs);
  if (minutes < 1) return i18next.t('notifications:now');
  if (minutes < 60) return i18next.t('time.minutes', { minutes });
  return i18next.t('time.hours', { hours: Math.floor(minutes / 60) });
}
