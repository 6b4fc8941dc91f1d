import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Topmost } from '../components';
import { useRead, useStoreDispatch } from '../hooks';
import { profileRead } from '../redux/session';
import { AlertBanner } from '../screens/notifications/AlertBanner';
import { SystemAlertTaps } from '../screens/notifications/SystemAlertTaps';
import { usePalette, useScheme } from '../themes';
import { Screens } from './Screens';

/** Administrators change roles and facilities at any time, so the sign-in's copy is kept fresh. */
function ProfileKeeper(): null {
  const dispatch = useStoreDispatch();
  const { data } = useRead('getMe', {}, { save: false });
  useEffect(() => {
    if (data) dispatch(profileRead(data));
  }, [data, dispatch]);
  return null;
}

export function SignedInApp(): ReactElement {
  const { canvas } = usePalette();
  const dark = useScheme() === 'dark';
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas, dark],
  );
  return (
    <NavigationContainer theme={theme} onReady={() => setReady(true)}>
      <Topmost content={<AlertBanner />}>
        <Screens />
      </Topmost>
      {ready && <SystemAlertTaps />}
      <ProfileKeeper />
    </NavigationContainer>
  );
}
