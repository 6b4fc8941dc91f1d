import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loaded, Page, PageHeader, PageScroll, StatusBadge } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../themes';
import { orderBadge } from './order-text';
import { OrderActions } from './OrderActions';
import { OrderFacts } from './OrderFacts';
import { OrderHistory } from './OrderHistory';
import { OrderHint } from './OrderHint';
import { StepFailure } from './StepFailure';
import { useOrder } from './useOrder';

export function OrderScreen({ route }: ScreenProps<'WorkOrder'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const controls = useOrder(route.params.id);
  const { read, manages, failure, sheet } = controls;
  return (
    <Page>
      <PageHeader title={read.data?.number ?? t('detail.title')}>
        {read.data && <StatusBadge {...orderBadge(read.data.status)} />}
      </PageHeader>
      {failure && !sheet && (
        <View style={styles.failure}>
          <StepFailure failure={failure} />
        </View>
      )}
      <PageScroll read={read}>
        <Loaded read={read} skeleton={[80, 116, 160]}>
          {(order) => (
            <>
              <OrderHint order={order} manages={manages} />
              <OrderFacts order={order} />
              <OrderHistory order={order} />
            </>
          )}
        </Loaded>
      </PageScroll>
      {read.data && <OrderActions order={read.data} controls={controls} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
