import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed, and shows that it is. It holds no other control. */
export function Tappable({ style, disabled, ...pressable }: TappableProps): ReactElement {
  const feedback = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role="button"
      // Only an explicit false enables an Android view again, and TalkBack goes by the view.
      disabled={!!disabled}
      style={({ pressed }) => [styles.whole, style, pressed && feedback]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  // A press that began on a child, such as a spinner, would be lost if another took its place.
  whole: { pointerEvents: 'box-only' },
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.6 },
});
