import { useNavigation } from '@react-navigation/native';
import type { RequestDetail } from '@sitehand/core';
import FileText from 'lucide-react-native/icons/file-text';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow, RowCard, StatusBadge } from '../../components';
import { orderBadge } from '../work-orders/order-text';

/** Leads to what the request made: its work order, or its leave form. */
export function RequestLinks({ request }: { request: RequestDetail }): ReactElement | null {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { workOrder: order, documentId } = request;
  if (!order && !documentId) return null;
  return (
    <RowCard>
      {order && (
        <ListRow
          title={order.number}
          subtitle={order.assignee?.fullName ?? order.unit.name}
          leading={<IconDisc glyph={Wrench} tone="info" size={44} />}
          trailing={<StatusBadge {...orderBadge(order.status)} />}
          chevron
          onPress={() => navigation.navigate('WorkOrder', { id: order.id })}
        />
      )}
      {!!documentId && (
        <ListRow
          title={t('leave.form')}
          subtitle={t('leave.formHint')}
          leading={<IconDisc glyph={FileText} tone="away" size={44} />}
          chevron
          onPress={() => navigation.navigate('Document', { id: documentId })}
        />
      )}
    </RowCard>
  );
}
