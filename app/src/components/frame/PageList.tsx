import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Read } from '../../hooks';
import { space } from '../../themes';
import { Column } from '../basics/Layout';
import { Loaded } from '../feedback/Loaded';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Unhurried } from './Unhurried';
import { useScrolling } from './useScrolling';

interface PageListProps<Item> {
  read: Read<unknown> & { loadMore?: () => void };
  items: readonly Item[] | undefined;
  /** Without it rows are keyed by place, so a search gives them new text instead of making new ones. */
  keyOf?: (item: Item) => string;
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
const screenful = 7;

const byPlace = (_item: unknown, index: number): string => String(index);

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
      keyExtractor={keyOf ?? byPlace}
      // Padding, not the container's gap: when its window ends between two items, a list draws them all.
      renderItem={({ item, index }) => {
        const row = <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>;
        return keyOf || index < screenful ? row : <Unhurried>{row}</Unhurried>;
      }}
      initialNumToRender={screenful}
      maxToRenderPerBatch={4}
      windowSize={3}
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
