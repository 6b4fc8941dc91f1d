import { useEffect, useRef } from 'react';
import { confirmOnline } from '../redux/call-api';
import { networkChanged, selectOffline } from '../redux/connection';
import { refreshEverything } from '../redux/reads';
import { useServices } from '../services';
import { useInForeground } from './useOnScreen';
import { useStoreDispatch, useStoreValue } from './useStore';

const retryEveryMs = 5000;

/** Follows the network, and refreshes the screens on coming back online or to the foreground. */
export function useConnectionWatch(): void {
  const { network } = useServices();
  const dispatch = useStoreDispatch();
  const offline = useStoreValue(selectOffline);
  const inForeground = useInForeground();
  const wasAway = useRef(false);
  const refreshedAt = useRef(-Infinity);

  useEffect(
    () =>
      network.watch((connected) => {
        dispatch(networkChanged(connected));
        void dispatch(confirmOnline());
      }),
    [dispatch, network],
  );

  useEffect(() => {
    if (!offline || !inForeground) return undefined;
    const timer = setInterval(() => void dispatch(confirmOnline()), retryEveryMs);
    return () => clearInterval(timer);
  }, [dispatch, inForeground, offline]);

  useEffect(() => {
    const away = offline || !inForeground;
    wasAway.current ||= away;
    if (away || !wasAway.current) return undefined;
    // Spaced out: where some calls get through and others do not, each refresh would cause the next.
    const justRefreshed = Math.abs(Date.now() - refreshedAt.current) < retryEveryMs;
    const timer = setTimeout(
      () => {
        wasAway.current = false;
        refreshedAt.current = Date.now();
        dispatch(refreshEverything());
      },
      justRefreshed ? retryEveryMs / 2 : 0,
    );
    return () => clearTimeout(timer);
  }, [dispatch, inForeground, offline]);
}
