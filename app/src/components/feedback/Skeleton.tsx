import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { radius, space, themedStyles } from '../../themes';

/** Stands where content is loading: one block for each height. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.blocks, !useReducedMotion() && motion.pulse]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const motion = css.create({
  pulse: {
    animationName: css.keyframes({ '50%': { opacity: 0.5 } }),
    animationDuration: 1200,
    animationIterationCount: 'infinite',
  },
});

const useStyles = themedStyles((colors) => ({
  blocks: { gap: space.sm },
  block: { borderRadius: radius.card, backgroundColor: colors.card },
}));
