import { signingLimitS } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Typography } from '../../components';
import { useAnnounce } from '../../hooks';
import { usePalette } from '../../themes';
import { useSecondsLeft } from './useSecondsLeft';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const strokeWidth = 10;
const announceEveryS = 30;
const nearlyOverS = 20;

interface CountdownRingProps {
  deadline: string;
  small: boolean;
}

export function CountdownRing({ deadline, small }: CountdownRingProps): ReactElement {
  const { t } = useTranslation('approvals');
  const colors = usePalette();
  const seconds = useSecondsLeft(deadline);
  const label = t('sign.secondsLeft', { seconds });
  useAnnounce(seconds % announceEveryS === 0 ? label : undefined);

  const side = small ? 128 : 184;
  const ring = {
    cx: side / 2,
    cy: side / 2,
    r: (side - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * ring.r;
  const drained = circumference * (1 - seconds / signingLimitS);
  const offset = useDerivedValue(() =>
    withTiming(drained, { duration: 1000, easing: Easing.linear }),
  );
  const draining = useAnimatedProps(() => ({ strokeDashoffset: offset.value }));

  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.dial, { width: side, height: side }]}
    >
      <View style={styles.fromTop}>
        <Svg width={side} height={side}>
          <Circle {...ring} stroke={colors.raised} />
          <AnimatedCircle
            {...ring}
            stroke={seconds > nearlyOverS ? colors.accent : colors.warn}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={draining}
          />
        </Svg>
      </View>
      <Typography variant={small ? 'title' : 'display'} allowFontScaling={false}>
        {t('sign.seconds', { seconds })}
      </Typography>
      <Typography variant="label" color="soft" maxFontSizeMultiplier={1.2}>
        {t('sign.leftOf', { limit: signingLimitS })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
