import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Callout } from './Callout';

/** Stands above the buttons that it speaks of, however far the page is scrolled. */
export function PinnedCallout(callout: ComponentProps<typeof Callout>): ReactElement {
  return (
    <View style={styles.gutter}>
      <Callout {...callout} />
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
