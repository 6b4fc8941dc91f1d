import { maxFixAgeS } from '@sitehand/core';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../services';
import type { WifiReading } from '../../services/network';
import type { Fix, LocationAccess } from '../../services/position';

/** Each is undefined until the phone has answered. */
export interface Surroundings {
  access?: LocationAccess;
  fix?: Fix;
  wifi?: WifiReading;
}

// Android reports neither a change of Wi-Fi name nor the location switch in its quick settings.
const recheckEveryMs = 3000;

/** What the live checks show. Nothing is watched unless `watching`, and a tap reads its own afresh. */
export function useSurroundings(
  watching: boolean,
): Surroundings & { recheck: () => Promise<void> } {
  const { position, network } = useServices();
  const [access, setAccess] = useState<LocationAccess>();
  const [wifi, setWifi] = useState<WifiReading>();
  const [fix, setFix] = useState<Fix>();

  const recheck = useCallback(
    () =>
      Promise.all([position.checkAccess(), network.readWifi()]).then(([accessNow, wifiNow]) => {
        setAccess(accessNow);
        setWifi((before) => (shallowEqual(before, wifiNow) ? before : wifiNow));
      }),
    [network, position],
  );

  useEffect(() => {
    if (!watching) return undefined;
    void recheck();
    const timer = setInterval(() => void recheck(), recheckEveryMs);
    const stop = network.watch(() => void recheck());
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [network, recheck, watching]);

  useEffect(() => {
    if (!watching || access !== 'granted') return undefined;
    const stop = position.watch(
      (latest) => latest.fixAgeS <= maxFixAgeS && setFix(latest),
      () => void recheck(),
    );
    return () => {
      stop();
      setFix(undefined);
    };
  }, [access, position, recheck, watching]);

  return { access, wifi, fix, recheck };
}
