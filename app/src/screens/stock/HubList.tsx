import type { Paged } from '@sitehand/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flexible, Icon, Loaded, RowCard, Tappable, Typography } from '../../components';
import type { Read } from '../../hooks';
import { size, space } from '../../themes';

interface HubListProps<Item> {
  title: string;
  aside: string;
  onOpen: () => void;
  read: Read<Paged<Item>>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** The first rows of a list, under a title that opens all of it. */
export function HubList<Item>({
  title,
  aside,
  onOpen,
  read,
  renderItem,
  empty,
}: HubListProps<Item>): ReactElement {
  return (
    <View>
      <Tappable aria-label={`${title}, ${aside}`} onPress={onOpen} style={styles.title}>
        <Typography weight="bold" style={flexible.grow}>
          {title}
        </Typography>
        <Typography variant="label" color="soft">
          {aside}
        </Typography>
        <Icon glyph={ChevronRight} size={16} color="soft" />
      </Tappable>
      <Loaded read={read} skeleton={[140]}>
        {({ items }) => <RowCard>{items.length > 0 ? items.map(renderItem) : empty}</RowCard>}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: size.target,
    marginTop: -space.sm,
  },
});
