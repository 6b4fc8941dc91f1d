import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('dark');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(palettes.dark)),
    light: StyleSheet.create(build(palettes.light)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** A style for each token. Made once, they cost less to draw than a new object at each use. */
export function stylesFor<Token extends string, Value, Style>(
  tokens: Record<Token, Value>,
  styleOf: (value: Value) => Style,
): Record<Token, Style> {
  const styles = Object.entries<Value>(tokens).map(([token, value]) => [token, styleOf(value)]);
  return Object.fromEntries(styles) as Record<Token, Style>;
}
