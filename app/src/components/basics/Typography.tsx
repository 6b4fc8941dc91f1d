import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import {
  fonts,
  typeScale,
  stylesFor,
  themedStyles,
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
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        styles[variant],
        Platform.OS === 'android' && PixelRatio.getFontScale() > 1 && styles.fontsOwnLines,
        weight && styles[weight],
        align && styles[align],
        colors[color],
        style,
      ]}
      {...text}
    />
  );
}

const useColors = themedStyles((colors) => stylesFor(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typeScale,
  ...stylesFor(fonts, (fontFamily) => ({ fontFamily })),
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  text: { includeFontPadding: false },
  // Android enlarges a line height past `maxFontSizeMultiplier`, and from 14 on by less than its text.
  fontsOwnLines: { lineHeight: undefined },
});
