import { orderStatuses } from '@sitehand/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, choicesOf, Column, Row, SearchField, Select } from '../../components';
import { useLargeText, useManagesAnyUnit, useRead, useTypingPause } from '../../hooks';
import type { OrderFilter } from './useOrderList';

type FilterProps<Part extends keyof OrderFilter> = Pick<OrderFilter, Part> & {
  onChange: (change: Partial<OrderFilter>) => void;
};

/** Holds its own text, so that a keystroke draws this field and not the whole list. */
function QueryField({ query, onChange }: FilterProps<'query'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const [text, setText] = useState(query);
  const [sought, setSought] = useState(query);
  const search = useCallback(
    (typed: string) => {
      setSought(typed);
      onChange({ query: typed });
    },
    [onChange],
  );
  useTypingPause(text, search);

  // Clear filters has emptied it.
  if (query !== sought) {
    setSought(query);
    setText(query);
  }
  return <SearchField placeholder={t('list.search')} value={text} onChangeText={setText} />;
}

const statuses = ['active', ...orderStatuses, 'any'] as const;

const StatusFilter = memo(function StatusFilter({
  status,
  onChange,
}: FilterProps<'status'>): ReactElement {
  const { t } = useTranslation('workOrders');
  // An open order is nobody's yet, so only a manager's list can hold one.
  const manages = useManagesAnyUnit();
  return (
    <Select
      variant="pill"
      glyph={ListFilter}
      label={t('fields.status')}
      choices={statuses
        .filter((value) => manages || value !== 'open')
        .map((value) => ({ value, label: t(`status.${value}`) }))}
      value={status}
      onChange={(chosen) => onChange({ status: chosen })}
    />
  );
});

const CategoryFilter = memo(function CategoryFilter({
  categoryId,
  onChange,
}: FilterProps<'categoryId'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const categories = useRead('listCategories', {}).data?.items ?? [];
  return (
    <Chips
      label={t('fields.category')}
      choices={[{ value: null, label: t('list.allCategories') }, ...choicesOf(categories)]}
      value={categoryId}
      onChange={(chosen) => onChange({ categoryId: chosen })}
    />
  );
});

export function OrderFilters({
  query,
  status,
  categoryId,
  onChange,
}: FilterProps<keyof OrderFilter>): ReactElement {
  const stacked = useLargeText();
  const Line = stacked ? Column : Row;
  return (
    <>
      <Line gap="sm">
        <Column grow={!stacked}>
          <QueryField query={query} onChange={onChange} />
        </Column>
        <StatusFilter status={status} onChange={onChange} />
      </Line>
      <CategoryFilter categoryId={categoryId} onChange={onChange} />
    </>
  );
}
