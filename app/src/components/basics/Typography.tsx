import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import {
  fonts,
  typeScale,
  usePalette,
  type ColorName,
  type TypeVariant,
  type Weight,
} from '../../themes';

interface TypographyProps extends TextProps {
  variant?: TypeVariant;
  weight?: Weight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  weight,
  color = 'ink',
  align,
  style,
  ...text
}: TypographyProps): ReactElement {
  const colors = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        Platform.OS === 'android' && PixelRatio.getFontScale() > 1 && styles.fontsOwnLines,
        weight && { fontFamily: fonts[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { includeFontPadding: false },
  // Android enlarges a line height past `maxFontSizeMultiplier`, and from 14 on by less than its text.
  fontsOwnLines: { lineHeight: undefined },
});
