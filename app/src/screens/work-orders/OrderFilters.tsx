import { orderStatuses } from '@sitehand/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Column, Row, SearchField, Select } from '../../components';
import { useLargeText, useRead } from '../../hooks';
import type { OrderFilter } from './useOrderList';

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange: (change: Partial<OrderFilter>) => void;
  /** Only a manager's list can hold open orders, which are nobody's yet. */
  manages: boolean;
}

const statuses = ['active', ...orderStatuses, 'any'] as const;

export function OrderFilters({ filter, onChange, manages }: OrderFiltersProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const categories = useRead('listCategories', {}).data?.items ?? [];
  const stacked = useLargeText();
  const Line = stacked ? Column : Row;
  return (
    <>
      <Line gap="sm">
        <Column grow={!stacked}>
          <SearchField
            placeholder={t('list.search')}
            value={filter.query}
            onChangeText={(query) => onChange({ query })}
          />
        </Column>
        <Select
          variant="pill"
          glyph={ListFilter}
          label={t('fields.status')}
          choices={statuses
            .filter((status) => manages || status !== 'open')
            .map((value) => ({ value, label: t(`status.${value}`) }))}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
      </Line>
      <Chips
        label={t('fields.category')}
        choices={[
          { value: null, label: t('list.allCategories') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
    </>
  );
}
