import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palettes, radius, SchemeContext, space } from '../../themes';

/** A mark that lies over a picture: light on black in both themes. */
export function OnPicture({ style, ...view }: ViewProps): ReactElement {
  return (
    <SchemeContext value="dark">
      <View style={[styles.mark, style]} {...view} />
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.canvas,
  },
});
