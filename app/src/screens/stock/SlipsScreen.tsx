import { slipStatuses } from '@sitehand/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, PageHeader, PageList, RowCard, Segments } from '../../components';
import { usePagedRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { SlipRow } from './SlipRow';
import { useMyWarehouses } from './useMyWarehouses';

const filters = ['all', ...slipStatuses] as const;

export function SlipsScreen({ route }: ScreenProps<'Slips'>): ReactElement {
  const { t } = useTranslation('stock');
  const { choices } = useMyWarehouses();
  const warehouse = choices.find(({ value }) => value === route.params.warehouseId)?.label;
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const read = usePagedRead('listSlips', {
    ...route.params,
    status: filter === 'all' ? undefined : filter,
  });

  return (
    <Page>
      <PageHeader title={warehouse ? t('slips.titleOf', { warehouse }) : t('slips.title')} />
      <PageList
        read={read}
        items={read.data?.items}
        keyOf={(slip) => slip.id}
        renderItem={(slip) => (
          <RowCard>
            <SlipRow slip={slip} />
          </RowCard>
        )}
        header={
          <Segments
            label={t('slips.filter')}
            choices={filters.map((value) => ({ value, label: t(`slips.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState
            glyph={ClipboardList}
            title={t(`slips.empty.${filter}`)}
            message={t(filter === 'draft' ? 'slips.noDraftsHint' : 'slips.emptyHint')}
          />
        }
      />
    </Page>
  );
}
