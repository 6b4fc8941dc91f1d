import { useNavigation } from '@react-navigation/native';
import type { OrderSummary } from '@sitehand/core';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components';
import { useFacilityTime, useManagesAnyUnit } from '../../hooks';
import { orderBadge, orderPlace } from './order-text';

export const OrderCard = memo(function OrderCard({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const clock = useFacilityTime();
  const manages = useManagesAnyUnit();
  return (
    <SummaryCard
      glyph={Wrench}
      kind={`${order.number} · ${order.category.name}`}
      badge={orderBadge(order.status)}
      title={order.title}
      detail={orderPlace(order)}
      aside={manages ? (order.assignee?.fullName ?? t('unassigned')) : clock.brief(order.updatedAt)}
      onPress={() => navigation.navigate('WorkOrder', { id: order.id })}
    />
  );
});
