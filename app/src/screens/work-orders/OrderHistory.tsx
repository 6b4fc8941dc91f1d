import type { OrderEvent, WorkOrder } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import Forward from 'lucide-react-native/icons/forward';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Timeline, type Look, type TimelineStep } from '../../components';
import { useFacilityTime } from '../../hooks';

const looks: Record<OrderEvent['action'], Look> = {
  created: { glyph: Plus, tone: 'plain' },
  assigned: { glyph: UserCheck, tone: 'info' },
  directed: { glyph: Forward, tone: 'away' },
  started: { glyph: Play, tone: 'warn' },
  closed: { glyph: Check, tone: 'good' },
};

export function OrderHistory({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const clock = useFacilityTime();

  function stepOf({ id, action, actor, payload, at }: OrderEvent): TimelineStep {
    const event = action === 'created' && order.sourceRequestId ? 'createdFromRequest' : action;
    return {
      key: id,
      ...looks[action],
      title: t(`events.${event}`, { name: payload.assignee?.fullName ?? payload.unit?.name }),
      detail: payload.note
        ? t('events.note', { name: actor.fullName, note: payload.note })
        : actor.fullName,
      when: clock.stamp(at),
    };
  }

  return (
    <Section title={t('detail.history')}>
      <Timeline steps={order.events.map(stepOf).reverse()} />
    </Section>
  );
}
