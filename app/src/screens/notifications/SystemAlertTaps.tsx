import { useEffect } from 'react';
import { useSignedIn } from '../../hooks';
import { useServices } from '../../services';
import { useOpenAlert } from './useOpenAlert';

/** Listens only while signed in, so that a tap waits through a cold start or the sign-in screen. */
export function SystemAlertTaps(): null {
  const { systemAlerts } = useServices();
  const signedIn = useSignedIn();
  const open = useOpenAlert();
  useEffect(
    () => (signedIn ? systemAlerts.onTap(open) : undefined),
    [open, signedIn, systemAlerts],
  );
  return null;
}
