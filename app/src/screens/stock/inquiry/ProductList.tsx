import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PageList, RowCard } from '../../../components';
import { useProductSearch } from '../useProductSearch';

export function ProductList({
  query,
  onOpen,
}: {
  query: string;
  onOpen: (productId: string) => void;
}): ReactElement {
  const { t } = useTranslation('stock');
  const { read, found } = useProductSearch(query);
  const why = query.trim() ? 'noMatch' : 'noProducts';
  return (
    <PageList
      read={read}
      items={found}
      keyOf={({ id }) => id}
      renderItem={({ id, name, code }) => (
        <RowCard>
          <ListRow chevron title={name} subtitle={code} onPress={() => onOpen(id)} />
        </RowCard>
      )}
      empty={
        <EmptyState
          glyph={PackageSearch}
          title={t(`search.${why}`)}
          message={t(`search.${why}Hint`)}
        />
      }
    />
  );
}
