import type { OrderBrief, OrderStatus } from '@sitehand/core';
import type { Badge } from '../../components';
import { i18next } from '../../i18n';
import type { Tone } from '../../themes';

const statusTones: Record<OrderStatus, Tone> = {
  open: 'away',
  assigned: 'info',
  in_progress: 'warn',
  closed: 'good',
};

export function orderBadge(status: OrderStatus): Badge {
  return { label: i18next.t(`workOrders:status.${status}`), tone: statusTones[status] };
}

export function orderPlace({ locationText, unit }: OrderBrief): string {
  return locationText ?? unit.name;
}
