import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe, type Read } from '../../hooks';
import { useServices } from '../../services';
import type { SiteMapProps } from '../../services/site-map';
import { radius, space, themedStyles } from '../../themes';
import { Page } from './Page';
import { useScrolling } from './useScrolling';

interface MapPageProps {
  map: Pick<SiteMapProps, 'position' | 'focus' | 'labelled'>;
  /** Points of map between the header and the content. */
  mapHeight: number;
  header: ReactNode;
  headerHeight: number;
  read: Read<unknown>;
  children: ReactNode;
}

/** The frame of Home and Attendance: a header floating on the map, and content that scrolls over it. */
export function MapPage({
  map,
  mapHeight,
  header,
  headerHeight,
  read,
  children,
}: MapPageProps): ReactElement {
  const styles = useStyles();
  const { SiteMap } = useServices();
  const { facility } = useMe();
  const top = useSafeAreaInsets().top + space.xs;
  const [pastMap, setPastMap] = useState(false);
  const covered = { top: top + headerHeight, bottom: radius.sheet };
  const { contentContainerStyle, ...scrolling } = useScrolling(read, space.md, covered.top);

  return (
    <Page edgeToEdge>
      <View style={[styles.header, { paddingTop: top }, pastMap && styles.opaque]}>{header}</View>
      <ScrollView
        {...scrolling}
        contentContainerStyle={styles.scroll}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastMap(nativeEvent.contentOffset.y > mapHeight - space.sm)
        }
      >
        <View style={{ height: covered.top + mapHeight + covered.bottom }}>
          <SiteMap site={facility} covered={covered} {...map} />
        </View>
        <View style={[contentContainerStyle, styles.content]}>{children}</View>
      </ScrollView>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.canvas },
  scroll: { flexGrow: 1 },
  content: {
    marginTop: -radius.sheet,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.canvas,
  },
}));
