import { signingLimitS } from '@sitehand/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../services';

function secondsBetween(now: number, deadline: string): number {
  return Math.min(signingLimitS, Math.round((Date.parse(deadline) - now) / 1000));
}

/** Counts down to a deadline on the server's clock. */
export function useSecondsLeft(deadline: string): number {
  const { api } = useServices();
  const [seconds, setSeconds] = useState(() => secondsBetween(api.now(), deadline));

  useEffect(() => {
    const timer = setInterval(() => {
      const measured = secondsBetween(api.now(), deadline);
      // The server's time is known only to a second, and following it closely would stutter.
      setSeconds((shown) => (Math.abs(shown - 1 - measured) > 1 ? measured : shown - 1));
    }, 1000);
    return () => clearInterval(timer);
  }, [api, deadline]);

  return Math.max(0, seconds);
}
