import { useEffect, useState } from 'react';
import { useMe, useOnScreen } from '../../hooks';
import { useServices } from '../../services';
import type { Fix } from '../../services/position';
import { takeFix } from '../attendance/take-fix';

/** One fix for the map each time Home shows, and only where that needs no prompt. */
export function useOneFix(): Fix | null {
  const { position } = useServices();
  const { lat, lng, radiusM } = useMe().facility;
  const onScreen = useOnScreen();
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!onScreen) return undefined;
    const leaving = new AbortController();
    void position.checkAccess().then(async (access) => {
      const held =
        access === 'granted'
          ? await takeFix(position, { lat, lng, radiusM }, leaving.signal)
          : undefined;
      if (!leaving.signal.aborted) setFix(held?.() ?? null);
    });
    return () => leaving.abort();
  }, [lat, lng, onScreen, position, radiusM]);

  return fix;
}
