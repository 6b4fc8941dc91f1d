import type { TypedDay } from '@sitehand/core';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, size, space, tones, stylesFor, themedStyles, type ColorName } from '../../themes';
import { toneOf } from './day-text';

interface CellLook {
  text: ColorName;
  fill: ColorName;
  border?: ColorName;
}

export function lookOf(day: TypedDay | undefined): CellLook {
  if (!day) return { text: 'soft', fill: 'canvas', border: 'line' };
  return day.kind === 'off' ? { text: 'soft', fill: 'card' } : tones[toneOf(day)];
}

interface DayCellProps extends PressableProps {
  look: CellLook;
  style?: StyleProp<ViewStyle>;
}

/** A day in a grid. It dims when pressed, being too small for a Tappable's shrinking to show. */
export function DayCell({ look, style, ...pressable }: DayCellProps): ReactElement {
  const [fills, borders] = [useFills(), useBorders()];
  const { fill, border = fill } = look;
  const painted = [fills[fill], borders[border]];
  return (
    <Pressable
      role="button"
      hitSlop={2}
      style={({ pressed }) => [styles.cell, painted, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

/** Seven cells share a row. With large text each takes a line of its own instead. */
export const cellLayout = StyleSheet.create({
  week: { flexDirection: 'row', gap: space.xs },
  inWeek: { flex: 1, minWidth: 0 },
  list: { gap: space.xs },
  inList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});

const useFills = themedStyles((colors) =>
  stylesFor(colors, (backgroundColor) => ({ backgroundColor })),
);
const useBorders = themedStyles((colors) => stylesFor(colors, (borderColor) => ({ borderColor })));

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    borderRadius: radius.cell,
    borderWidth: 1,
  },
  pressed: { opacity: 0.6 },
});
