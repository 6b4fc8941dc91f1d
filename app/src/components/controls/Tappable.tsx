import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed, and shows that it is. */
export function Tappable({ style, disabled, ...pressable }: TappableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const feedback = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <AnimatedPressable
      role="button"
      // Only an explicit false enables an Android view again, and TalkBack goes by the view.
      disabled={!!disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, styles.resting, pressed && feedback]}
      {...pressable}
    />
  );
}

const styles = css.create({
  resting: {
    transform: [{ scale: 1 }],
    transitionProperty: ['transform', 'opacity'],
    transitionDuration: 100,
  },
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.6 },
});
