import { useEffect, type ReactElement } from 'react';
import { Keyboard, Platform, StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { MeContext, useStoreDispatch, useStoreValue } from '../hooks';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { restoreSession } from '../redux/sign-in';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useServices } from '../services';
import { palettes, SchemeContext } from '../themes';
import { CrashGuard } from './CrashGuard';
import { SignedInApp } from './SignedInApp';

export function Root(): ReactElement {
  const { device } = useServices();
  const dispatch = useStoreDispatch();
  const { status, user } = useStoreValue((state) => state.session);
  const choice = useStoreValue((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const started = status !== 'starting';
  const expired = status === 'expired';

  useConnectionWatch();
  useEffect(() => {
    if (started) device.hideSplash();
    else void dispatch(restoreSession());
  }, [device, dispatch, started]);
  useEffect(() => {
    // Otherwise the password could be typed into a hidden form.
    if (expired) Keyboard.dismiss();
  }, [expired]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.shown, { backgroundColor: palettes[scheme].canvas }]}>
        <CrashGuard>
          {/* Hidden, not unmounted: after an expired sign-in, each screen and form is as it was. */}
          {user && (status === 'active' || expired) && (
            <View
              key={user.id}
              collapsable={false}
              aria-hidden={expired}
              style={expired ? styles.hidden : styles.shown}
            >
              <MeContext value={user}>
                <SignedInApp />
              </MeContext>
            </View>
          )}
          {started && status !== 'active' && <SignInScreen />}
        </CrashGuard>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: Platform.select({
    // `display: none` destroys the native views there, with the stack's controllers and scroll positions.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
