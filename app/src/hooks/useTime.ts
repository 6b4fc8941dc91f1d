import { useEffect, useMemo, useReducer } from 'react';
import { useServices } from '../services';
import { facilityTime, type FacilityTime } from '../utils/facility-time';
import { useMe } from './useStore';

export function useFacilityTime(): FacilityTime {
  const { api } = useServices();
  const { utcOffsets } = useMe().facility;
  return useMemo(() => facilityTime(utcOffsets, api.now), [api, utcOffsets]);
}

/** The server's time in epoch milliseconds. The component is drawn again at each interval. */
export function useNow(everyMs = 20_000): number {
  const { api } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return api.now();
}
