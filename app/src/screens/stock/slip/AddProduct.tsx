import { maxSlipLines, type Product } from '@sitehand/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FieldError,
  Footnote,
  Icon,
  ListRow,
  Loaded,
  RowCard,
  SearchField,
} from '../../../components';
import { useSettledQuery } from '../../../hooks';
import { useProductSearch } from '../useProductSearch';
import { useQuantities } from '../useQuantities';
import { useOnHand } from './useOnHand';
import type { SlipForm } from './useSlipForm';

interface AddProductProps extends Pick<SlipForm, 'form'> {
  onAdd: (product: Product) => void;
  /** Asks the page to scroll to here, so that the results are clear of the keyboard. */
  onNeedsRoom: (y: number) => void;
}

const mostShown = 8;

/** In the page, not in a sheet: the keyboard then stays up from search to quantity and back. */
export function AddProduct({ form, onAdd, onNeedsRoom }: AddProductProps): ReactElement {
  const { t } = useTranslation('stock');
  const { amount } = useQuantities();
  const { warehouseId, lines } = form.values;
  const [query, setQuery] = useState('');
  const { read, best, more, narrowed } = useProductSearch(useSettledQuery(query), mostShown);
  const shown = narrowed ? best : [];
  const onHand = useOnHand(
    warehouseId,
    shown.map(({ id }) => id),
  );

  function detailOf({ id, code, unit }: Product): string {
    const line = lines.findIndex(({ productId }) => productId === id) + 1;
    if (line) return `${code} · ${t('form.onLine', { line })}`;
    return onHand[id]
      ? `${code} · ${t('form.onHand', { amount: amount(onHand[id], unit) })}`
      : code;
  }

  if (lines.length >= maxSlipLines)
    return <Footnote text={t('form.full', { most: maxSlipLines })} />;
  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => narrowed && onNeedsRoom(nativeEvent.layout.y)}>
      <SearchField placeholder={t('form.add')} value={query} onChangeText={setQuery} />
      {narrowed ? (
        <Loaded read={read} skeleton={[60, 60]}>
          {() => (
            <RowCard>
              {shown.length === 0 && (
                <ListRow title={t('search.noMatch')} subtitle={t('search.noMatchHint')} />
              )}
              {shown.map((product) => (
                <ListRow
                  key={product.id}
                  title={product.name}
                  subtitle={detailOf(product)}
                  trailing={<Icon glyph={Plus} color="good" />}
                  onPress={() => {
                    setQuery('');
                    onAdd(product);
                  }}
                />
              ))}
            </RowCard>
          )}
        </Loaded>
      ) : (
        <FieldError message={form.errorAt('lines')} />
      )}
      {narrowed && more > 0 && <Footnote text={t('search.more', { count: more })} />}
    </Column>
  );
}
