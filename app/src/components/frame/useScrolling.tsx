import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Read } from '../../hooks';
import { size, space, usePalette } from '../../themes';

/** What every scrolling page shares: gutters, room for the bars below, and pull to refresh. */
export function useScrolling(
  read: Read<unknown> | undefined,
  gap: number,
  coveredTop = 0,
): ScrollViewProps {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void read?.reload().finally(() => setPulled(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingTop: space.xs,
      paddingHorizontal: space.lg,
      paddingBottom: bottom + space.lg + (inTab ? size.tabBar + size.dialRise : 0),
    },
    refreshControl: read && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={refresh}
        tintColor={colors.soft}
        progressViewOffset={coveredTop}
      />
    ),
  };
}
