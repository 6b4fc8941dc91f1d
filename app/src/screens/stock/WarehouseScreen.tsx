import { slipTypes } from '@sitehand/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Grid,
  IconDisc,
  ListRow,
  Loaded,
  Page,
  PageHeader,
  PageScroll,
  RowCard,
  Section,
  Select,
  ToolTile,
} from '../../components';
import { useLargeText, useMe } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { size } from '../../themes';
import { CriticalRow } from './CriticalRow';
import { HubList } from './HubList';
import { slipLooks } from './slip-looks';
import { SlipRow } from './SlipRow';
import { useWarehouse } from './useWarehouse';

export function WarehouseScreen({ navigation }: ScreenProps<'Warehouse'>): ReactElement {
  const { t } = useTranslation('stock');
  const { facility } = useMe();
  const columns = useLargeText() ? 2 : 3;
  const { page, warehouses, critical, slips } = useWarehouse();
  const warehouseId = warehouses.value;

  const inquiry = (
    <RowCard>
      <ListRow
        chevron
        leading={<IconDisc glyph={PackageSearch} tone="accent" size={size.target} />}
        title={t('inquiry.title')}
        subtitle={t('hub.inquiryHint')}
        onPress={() => navigation.navigate('StockInquiry')}
      />
    </RowCard>
  );

  return (
    <Page>
      <PageHeader title={t('warehouse')}>
        {!!warehouseId && (
          <View style={styles.scope}>
            <Select variant="pill" label={t('warehouse')} {...warehouses} />
          </View>
        )}
      </PageHeader>
      <PageScroll read={page}>
        {warehouseId ? (
          <>
            <Section title={t('hub.newSlip')}>
              <Grid columns={columns}>
                {slipTypes.map((type) => (
                  <ToolTile
                    key={type}
                    {...slipLooks[type]}
                    label={t(`types.${type}`)}
                    onPress={() => navigation.navigate('NewSlip', { type, warehouseId })}
                  />
                ))}
              </Grid>
            </Section>
            {inquiry}
            <HubList
              title={t('critical.title')}
              aside={
                critical.data ? t('products', { count: critical.data.total }) : t('hub.seeAll')
              }
              onOpen={() => navigation.navigate('CriticalStock', { warehouseId })}
              read={critical}
              renderItem={(stock) => <CriticalRow key={stock.productId} stock={stock} />}
              empty={
                <ListRow
                  leading={<IconDisc glyph={PackageCheck} tone="good" />}
                  title={t('critical.empty')}
                  subtitle={t('critical.emptyHint')}
                />
              }
            />
            <HubList
              title={t('hub.recent')}
              aside={t('hub.seeAll')}
              onOpen={() => navigation.navigate('Slips', { warehouseId })}
              read={slips}
              renderItem={(slip) => <SlipRow key={slip.id} slip={slip} />}
              empty={
                <ListRow
                  leading={<IconDisc glyph={ClipboardList} tone="neutral" />}
                  title={t('slips.empty.all')}
                  subtitle={t('slips.emptyHint')}
                />
              }
            />
          </>
        ) : (
          <Loaded read={warehouses.read} skeleton={[128, 64, 220]}>
            {() => (
              <>
                {inquiry}
                <EmptyState
                  glyph={Warehouse}
                  title={t('hub.noWarehouse')}
                  message={t('hub.noWarehouseHint', { facility: facility.name })}
                />
              </>
            )}
          </Loaded>
        )}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ scope: { maxWidth: '41%' } });
