import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Read } from '../../hooks';
import { space } from '../../themes';
import { Column } from '../basics/Layout';
import { Loaded } from '../feedback/Loaded';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { useScrolling } from './useScrolling';

interface PageListProps<Item> {
  read: Read<unknown> & { loadMore?: () => void };
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** An EmptyState, for when the read has answered and there are no items. */
  empty: ReactNode;
  /** Search, filters and the like, which scroll with the list. */
  header?: ReactNode;
  footer?: ReactElement;
  /** Points between items. */
  gap?: number;
}

const skeleton = [92, 92, 92, 92];

/** A page's long list, with its loading, empty, error and offline states. */
export function PageList<Item>({
  read,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  gap = space.sm,
}: PageListProps<Item>): ReactElement {
  return (
    <FlatList
      {...useScrolling(read, 0)}
      data={items}
      keyExtractor={keyOf}
      // Padding, not the container's gap: when its window ends between two items, a list draws them all.
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={read.loadMore}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingBottom: header ? gap + space.xs : gap }}>
          <OfflineBanner read={read} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <Loaded read={read} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={footer}
    />
  );
}
