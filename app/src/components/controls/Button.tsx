import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, size, space, usePalette, type ColorName } from '../../themes';
import { Icon, type Glyph } from '../basics/Icon';
import { flexible, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { Tappable } from './Tappable';

const looks = {
  accent: { fill: 'accent', text: 'onAccent' },
  ink: { fill: 'ink', text: 'canvas' },
  outline: { fill: undefined, text: 'ink' },
  danger: { fill: undefined, text: 'bad' },
  disabled: { fill: 'raised', text: 'soft' },
} as const satisfies Record<string, { fill?: ColorName; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof looks, 'disabled'>;
  glyph?: Glyph;
  disabled?: boolean;
  /** Keeps its size and colour, shows a spinner and ignores taps. */
  busy?: boolean;
  /** Ignores taps while looking the same. */
  inert?: boolean;
  small?: boolean;
  /** Shares a row's spare width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  glyph,
  disabled,
  busy,
  inert,
  small,
  grow,
}: ButtonProps): ReactElement {
  const colors = usePalette();
  const { fill, text } = looks[disabled ? 'disabled' : variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || inert}
      onPress={onPress}
      style={grow && styles.grow}
    >
      <Animated.View
        style={[
          styles.pill,
          {
            minHeight: small ? size.target : size.control,
            backgroundColor: fill ? colors[fill] : 'transparent',
            borderColor: colors[fill ?? 'edge'],
            transitionProperty: ['backgroundColor', 'borderColor'],
            transitionDuration: 240,
          },
        ]}
      >
        <Row style={[styles.content, busy && styles.hidden]}>
          {glyph && <Icon glyph={glyph} color={text} />}
          <Typography
            variant={small ? 'body' : 'action'}
            weight="bold"
            color={text}
            align="center"
            style={flexible.shrink}
          >
            {label}
          </Typography>
        </Row>
        {busy && (
          <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
});
