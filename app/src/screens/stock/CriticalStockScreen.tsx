import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  EmptyState,
  Page,
  PageHeader,
  PageList,
  RowCard,
  SectionTitle,
} from '../../components';
import { usePagedRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { CriticalRow } from './CriticalRow';
import { useMyWarehouses } from './useMyWarehouses';

export function CriticalStockScreen({
  navigation,
  route,
}: ScreenProps<'CriticalStock'>): ReactElement {
  const { t } = useTranslation('stock');
  const warehouseId = route.params?.warehouseId;
  const { choices } = useMyWarehouses();
  const read = usePagedRead('listCriticalStock', { warehouseId });
  const several = choices.length > 1;
  const count = read.data?.total;

  return (
    <Page>
      <PageHeader title={t('critical.title')} />
      <PageList
        read={read}
        items={read.data?.items}
        keyOf={(stock) => stock.productId + stock.warehouseId}
        renderItem={(stock) => (
          <RowCard>
            <CriticalRow stock={stock} withWarehouse={several && !warehouseId} />
          </RowCard>
        )}
        header={
          <>
            {several && (
              <Chips<string | null>
                label={t('warehouse')}
                choices={[{ value: null, label: t('critical.everywhere') }, ...choices]}
                value={warehouseId ?? null}
                onChange={(id) => navigation.setParams({ warehouseId: id ?? undefined })}
              />
            )}
            {!!count && (
              <SectionTitle title={t('products', { count })} aside={t('critical.order')} />
            )}
          </>
        }
        empty={
          <EmptyState
            glyph={PackageCheck}
            tone="good"
            title={t('critical.empty')}
            message={t('critical.emptyHint')}
          />
        }
      />
    </Page>
  );
}
