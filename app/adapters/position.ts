import { maxFixAgeS } from '@sitehand/core';
import { Platform } from 'react-native';
// Its typings also promise named functions, which do not exist at run time.
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { Fix, PositionService } from '../src/services/position';
import { createLocationAccess } from './location-access';

const watchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  forceRequestLocation: true,
  showLocationDialog: false,
} as const;

const startupMs = 2000;
const retryMs = 2000;

interface Watcher {
  onFix: (fix: Fix) => void;
  onTrouble: () => void;
}

function toFix({ coords, timestamp, mocked = false }: GeoPosition): Fix | null {
  // iOS first replays a cached fix, stamped by the phone's clock. Android's stamp can be
  // satellite time, against which a wrong clock would make every fix look old.
  const fixAgeS = Platform.OS === 'ios' ? Math.max(0, Date.now() - timestamp) / 1000 : 0;
  if (coords.accuracy <= 0 || fixAgeS > maxFixAgeS) return null;
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, fixAgeS, mocked };
}

/** The library has one native watch, which stays dead once it has failed. All watchers share it. */
function createSharedWatch(): PositionService['watch'] {
  const watchers = new Set<Watcher>();
  let watchId: number | null = null;
  let starting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Ends the native watch, and begins a new one if anyone is watching. */
  function renew(): void {
    // Android would finish starting after the stop, and leave the receiver on for good.
    if (starting) return;
    clearTimeout(timer);
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
    if (watchers.size === 0) return;

    starting = true;
    timer = setTimeout(settle, startupMs);
    watchId = Geolocation.watchPosition(deliver, fail, watchOptions);
  }

  function settle(): void {
    starting = false;
    clearTimeout(timer);
    if (watchers.size === 0) renew();
  }

  function deliver(position: GeoPosition): void {
    settle();
    const fix = toFix(position);
    if (fix) [...watchers].forEach(({ onFix }) => onFix(fix));
  }

  function fail(): void {
    settle();
    timer = setTimeout(renew, retryMs);
    [...watchers].forEach(({ onTrouble }) => onTrouble());
  }

  return (onFix, onTrouble) => {
    const watcher = { onFix, onTrouble };
    watchers.add(watcher);
    // A phone at rest can stay silent for long; a new watch makes it report.
    renew();
    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) renew();
    };
  };
}

export function createPositionService(): PositionService {
  return { ...createLocationAccess(), watch: createSharedWatch() };
}
