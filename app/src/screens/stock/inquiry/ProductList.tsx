import type { Product } from '@sitehand/core';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PageList, RowCard, TextButton } from '../../../components';
import { useSettledQuery } from '../../../hooks';
import { useProductSearch } from '../useProductSearch';

interface Opening {
  onOpen: (productId: string) => void;
}

// Drawing rows costs far more than finding them, so each search draws one screenful.
const firstShown = 8;

const ProductRow = memo(function ProductRow({ product, onOpen }: Opening & { product: Product }) {
  return (
    <RowCard>
      <ListRow
        chevron
        title={product.name}
        subtitle={product.code}
        onPress={() => onOpen(product.id)}
      />
    </RowCard>
  );
});

type ListProps = Opening & { query: string };

const Matches = memo(function Matches({ query, onOpen }: ListProps) {
  const { t } = useTranslation('stock');
  const [shownInFull, setShownInFull] = useState<string>();
  const { read, best, more } = useProductSearch(
    query,
    shownInFull === query ? Infinity : firstShown,
  );
  const why = query.trim() ? 'noMatch' : 'noProducts';
  return (
    <PageList
      read={read}
      items={best}
      renderItem={(product) => <ProductRow product={product} onOpen={onOpen} />}
      footer={
        more > 0 ? (
          <TextButton
            label={t('search.showMore', { count: more })}
            onPress={() => setShownInFull(query)}
          />
        ) : undefined
      }
      empty={
        <EmptyState
          glyph={PackageSearch}
          title={t(`search.${why}`)}
          message={t(`search.${why}Hint`)}
        />
      }
    />
  );
});

/** A keystroke draws no row: the list waits for the query to settle. */
export function ProductList({ query, onOpen }: ListProps): ReactElement {
  return <Matches query={useSettledQuery(query)} onOpen={onOpen} />;
}
