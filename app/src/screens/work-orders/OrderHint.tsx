import type { WorkOrder } from '@sitehand/core';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { useMe } from '../../hooks';

interface OrderHintProps {
  order: WorkOrder;
  manages: boolean;
}

/** Tells someone who has had a hand in an unclosed order why it offers them nothing to do. */
export function OrderHint({ order, manages }: OrderHintProps): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const me = useMe();
  if (manages || order.status === 'closed') return null;

  if (order.assigneeId === me.id) {
    if (order.status !== 'in_progress' || order.category.assigneeMayClose) return null;
    return (
      <Callout
        tone="info"
        glyph={Info}
        title={t('detail.supervisorCloses', { category: order.category.name })}
        message={t('detail.supervisorClosesHint')}
      />
    );
  }

  if (order.requester?.id === me.id) return null;
  return (
    <Callout
      tone="info"
      glyph={Forward}
      title={t('detail.nowWith', { name: order.assignee?.fullName ?? order.unit.name })}
      message={t('detail.nowWithHint')}
    />
  );
}
