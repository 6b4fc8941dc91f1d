import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  flexible,
  IconDisc,
  RoundButton,
  Row,
  Tappable,
  Typography,
} from '../../components';
import { useInForeground, useNow, useSignedIn, useStoreValue } from '../../hooks';
import { radius, SchemeContext, space, themedStyles, useScheme } from '../../themes';
import { ageText } from './age';
import { alertsFor, type Alert } from './alerts-for';
import { kindLooks } from './kinds';
import { leaveMs, useBanner } from './useBanner';

const summaryLook = { glyph: BellRing, tone: 'accent' } as const;

function Banner({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { label, leaving, staysPut, swipe, open, dismiss } = useBanner(alert);
  const motion = useReducedMotion() ? fading : moving;
  const age = ageText(alert.at, useNow());

  return (
    <Animated.View
      {...swipe}
      onAccessibilityEscape={dismiss}
      style={[styles.banner, { top: top + space.xs }, leaving ? motion.leave : motion.arrive]}
    >
      <Tappable aria-label={label} disabled={leaving} onPress={open} style={styles.content}>
        <IconDisc {...(alert.kind ? kindLooks[alert.kind] : summaryLook)} size={44} />
        <Column grow>
          <Row>
            <Typography weight="bold" numberOfLines={2} style={flexible.grow}>
              {alert.title}
            </Typography>
            <Typography variant="caption" color="soft">
              {age}
            </Typography>
          </Row>
          <Typography variant="label" numberOfLines={3}>
            {alert.body}
          </Typography>
        </Column>
      </Tappable>
      {staysPut && <RoundButton glyph={X} variant="bare" label={t('dismiss')} onPress={dismiss} />}
      <View style={styles.handle} />
    </Animated.View>
  );
}

/** The oldest alert that waits, in the other theme's colours so that it stands out from any screen. */
export function AlertBanner(): ReactElement | null {
  const [alert] = alertsFor(useStoreValue((state) => state.alerts));
  const [inForeground, signedIn] = [useInForeground(), useSignedIn()];
  const otherScheme = useScheme() === 'dark' ? 'light' : 'dark';
  if (!alert || !inForeground || !signedIn) return null;
  return (
    <SchemeContext value={otherScheme}>
      <Banner key={alert.id} alert={alert} />
    </SchemeContext>
  );
}

const leave = { animationDuration: leaveMs, animationFillMode: 'forwards' } as const;
const above = { transform: [{ translateY: '-160%' as const }] };
const moving = css.create({
  arrive: {
    animationName: css.keyframes({ from: above }),
    animationDuration: 380,
    animationTimingFunction: cubicBezier(0.3, 1.3, 0.5, 1),
  },
  leave: { ...leave, animationName: css.keyframes({ to: above }) },
});
const fading = css.create({
  arrive: { animationName: css.keyframes({ from: { opacity: 0 } }), animationDuration: leaveMs },
  leave: { ...leave, animationName: css.keyframes({ to: { opacity: 0 } }) },
});

const useStyles = themedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
    userSelect: 'none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: 14,
    paddingBottom: 20,
  },
  handle: {
    position: 'absolute',
    bottom: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
    pointerEvents: 'none',
  },
}));
