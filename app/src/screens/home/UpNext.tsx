import { useNavigation } from '@react-navigation/native';
import type { OrderBrief } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, Section, StatusBadge } from '../../components';
import { orderBadge, orderPlace } from '../work-orders/order-text';

export function UpNext({ order }: { order: OrderBrief }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Section title={t('upNext')}>
      <RowCard>
        <ListRow
          title={order.title}
          subtitle={`${order.number} · ${orderPlace(order)}`}
          trailing={<StatusBadge {...orderBadge(order.status)} />}
          onPress={() => navigation.navigate('WorkOrder', { id: order.id })}
        />
      </RowCard>
    </Section>
  );
}
