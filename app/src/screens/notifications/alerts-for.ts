import type { NotificationRecord } from '@sitehand/core';
import { i18next } from '../../i18n';
import type { SystemAlert } from '../../services/system-alerts';

const maxSeparateAlerts = 3;

export interface Alert extends Required<SystemAlert> {
  /** None for a summary. */
  kind?: NotificationRecord['kind'];
  at: string;
}

function alertFor({ userId, targetType, targetId, ...item }: NotificationRecord): Alert {
  const { id, kind, title, body, at } = item;
  return { id, kind, title, body, at, link: { userId, about: { id, targetType, targetId } } };
}

/** One alert for each notification, or one summary where that would be a flood. Oldest first. */
export function alertsFor(items: NotificationRecord[]): Alert[] {
  const newest = items[items.length - 1];
  if (!newest || items.length <= maxSeparateAlerts) return items.map(alertFor);
  const t = i18next.getFixedT(null, 'notifications', 'summary');
  return [
    {
      id: `up-to-${newest.id}`,
      title: t('title', { total: items.length }),
      body: t('body', { body: newest.body }),
      at: newest.at,
      link: { userId: newest.userId },
    },
  ];
}
