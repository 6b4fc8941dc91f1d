import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Tappable, Typography } from '../components';
import { size, usePalette } from '../themes';
import { ClockDial } from './ClockDial';

const glyphs = { Home: House, Work: Wrench, Requests: Inbox, Shifts: CalendarDays };
const notchRadius = 42;
const shoulder = 10;

// VoiceOver knows tabs only by their bar's own trait, which Android refuses.
const tabListRole = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

function NotchedGround({ height }: { height: number }): ReactElement {
  const { bar, line, canvas } = usePalette();
  const { width } = useWindowDimensions();
  const notch = [
    `H ${width / 2 - notchRadius - shoulder}`,
    `q ${shoulder - 1} 0 ${shoulder + 1} ${shoulder}`,
    `a ${notchRadius} ${notchRadius} 0 0 0 ${2 * notchRadius - 2} 0`,
    `q 2 ${-shoulder} ${shoulder + 1} ${-shoulder}`,
  ].join(' ');
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={[styles.ground, { backgroundColor: canvas }]}
    >
      <Path
        d={`M -1 0.5 ${notch} H ${width + 1} V ${height + 1} H -1 Z`}
        fill={bar}
        stroke={line}
      />
    </Svg>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const half = Math.ceil(state.routes.length / 2);
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof typeof glyphs;
    const selected = index === state.index;
    const color = selected ? 'good' : 'soft';
    return (
      <Tappable
        key={name}
        role="tab"
        aria-selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon glyph={glyphs[name]} size={size.barIcon} color={color} />
        <Typography
          variant="caption"
          weight={selected ? 'bold' : 'medium'}
          color={color}
          maxFontSizeMultiplier={1.15}
        >
          {t(`tabs.${name}`)}
        </Typography>
      </Tappable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <NotchedGround height={size.tabBar + insets.bottom} />
      <View {...tabListRole} style={styles.tabs}>
        <View style={styles.side}>{tabs.slice(0, half)}</View>
        <View style={styles.side}>{tabs.slice(half)}</View>
      </View>
      <View style={styles.dial}>
        <ClockDial />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's box holds the dial's raised half, or Android would not pass touches to it.
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: size.dialRise,
    pointerEvents: 'box-none',
  },
  ground: { position: 'absolute', bottom: 0 },
  tabs: {
    flexDirection: 'row',
    gap: 2 * notchRadius - 8,
    height: size.tabBar,
    paddingHorizontal: 4,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: 2 },
  dial: { position: 'absolute', top: 0, alignSelf: 'center' },
});
