import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedIn } from '../../hooks';
import { radius, space, themedStyles } from '../../themes';
import { Column, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { RoundButton } from '../controls/RoundButton';
import { TopmostInOverlay } from './Topmost';

export interface OpenProps {
  visible: boolean;
  onClose: () => void;
}

interface OverlayProps extends OpenProps {
  /**
   * Set while a system window, such as the camera, lies over it. It then does not step aside: iOS
   * would close that window in its place, and leave an empty one that takes every touch.
   */
  covered?: boolean;
  children: ReactNode;
}

/**
 * A window over its screen. It steps aside for the sign-in screen or another screen, and its
 * children unmount meanwhile: keep what is typed in the component that renders it.
 */
export function Overlay({
  visible,
  onClose,
  covered,
  label,
  children,
}: OverlayProps & { label: string }): ReactElement | null {
  const [focused, signedIn] = [useIsFocused(), useSignedIn()];
  const stepsAside = !covered && (!focused || !signedIn);
  if (!visible || stepsAside) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <TopmostInOverlay />
    </Modal>
  );
}

interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** The content shows the title itself. */
  headless?: boolean;
  /** The content is a list that does its own scrolling. */
  list?: boolean;
}

export function Sheet({
  title,
  subtitle,
  leading,
  headless,
  list,
  children,
  ...open
}: SheetProps): ReactElement {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const entrance = useReducedMotion() ? motion.fade : motion.rise;
  const content = [styles.content, { paddingBottom: Math.max(bottom + space.xs, space.lg) }];

  return (
    <Overlay {...open} label={title}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={open.onClose}
        style={[StyleSheet.absoluteFill, styles.scrim, motion.fade]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + space.lg }]}
      >
        <Animated.View onAccessibilityEscape={open.onClose} style={[styles.sheet, entrance]}>
          <View style={styles.handle} />
          {!headless && (
            <Row gap="md" style={styles.header}>
              {leading}
              <Column grow>
                <Typography role="heading" variant="heading">
                  {title}
                </Typography>
                {!!subtitle && (
                  <Typography variant="label" color="soft" numberOfLines={2}>
                    {subtitle}
                  </Typography>
                )}
              </Column>
              <RoundButton glyph={X} label={t('dismiss')} onPress={open.onClose} />
            </Row>
          )}
          {list ? (
            <View style={[content, styles.shrink]}>{children}</View>
          ) : (
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const timing = { animationDuration: 240, animationTimingFunction: 'ease-out' } as const;
const motion = css.create({
  fade: { ...timing, animationName: css.keyframes({ from: { opacity: 0 } }) },
  rise: {
    ...timing,
    animationName: css.keyframes({ from: { transform: [{ translateY: '100%' }] } }),
  },
});

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.md },
  shrink: { flexShrink: 1 },
}));
