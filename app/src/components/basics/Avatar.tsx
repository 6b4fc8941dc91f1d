import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, usePalette, type Tone } from '../../themes';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, size = 44, tone = 'plain' }: AvatarProps): ReactElement {
  const colors = usePalette();
  const { text, fill } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Typography
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
