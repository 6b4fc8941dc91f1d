import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes, tones, usePalette, type ColorName, type Tone } from '../../themes';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  bold?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = sizes.icon,
  color = 'ink',
  bold,
}: IconProps): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={bold ? 2.75 : 2} />
    </View>
  );
});

/** How a kind or status is drawn. */
export interface Look {
  glyph: Glyph;
  tone: Tone;
}

interface IconDiscProps extends Look {
  size?: number;
}

export function IconDisc({ glyph, tone, size = 36 }: IconDiscProps): ReactElement {
  const colors = usePalette();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon glyph={glyph} size={Math.max(14, size / 2)} color={text} bold={size < 28} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
