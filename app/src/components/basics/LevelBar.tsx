import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, usePalette, type ColorName } from '../../themes';

/** Decorative: the text beside it gives the figures. */
export function LevelBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
}));
