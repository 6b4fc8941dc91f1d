import type { Facility } from '../directory/contract.ts';
import { refuse, type Ruling } from '../refusal.ts';
import { metresBetween, shownMetres, type Point } from './distance.ts';
import { isFacilityWifi, type JoinedWifi } from './wifi.ts';

export const maxAccuracyM = 100;
export const maxFixAgeS = 30;
const maxDistanceGapM = 1;

export interface Position extends Point {
  accuracyM: number;
  fixAgeS?: number;
  mocked?: boolean;
}

export type Fence = Pick<Facility, 'lat' | 'lng' | 'radiusM'>;
type Site = Fence & Pick<Facility, 'allowedSsids' | 'allowedBssids'>;

type PositionRefusal = 'mock_location' | 'stale_fix' | 'poor_accuracy' | 'outside_area';
type PresenceRefusal = PositionRefusal | 'wrong_wifi';
type Measured<Code extends string> = Ruling<unknown, Code> & { distanceM: number };

function rulePosition(
  { radiusM }: Fence,
  { accuracyM, fixAgeS = 0, mocked }: Position,
  distanceM: number,
): Ruling<unknown, PositionRefusal> {
  if (mocked) return refuse(422, 'mock_location', 'Mock location detected');
  if (fixAgeS > maxFixAgeS) return refuse(422, 'stale_fix', 'Location is out of date, try again');

  // Waiting for a better fix is no advice to give when even this one's margin misses the site.
  const mayBeInside = distanceM - accuracyM <= radiusM;
  if (accuracyM > maxAccuracyM && mayBeInside) {
    const margin = shownMetres(accuracyM, maxAccuracyM);
    return refuse(422, 'poor_accuracy', `Location not accurate enough (±${margin} m)`);
  }
  if (distanceM > radiusM) {
    const away = shownMetres(distanceM, radiusM);
    return refuse(422, 'outside_area', `Outside facility area (${away} m)`);
  }
  return { ok: true };
}

export function judgePosition(fence: Fence, position: Position): Measured<PositionRefusal> {
  const distanceM = metresBetween(fence, position);
  return { ...rulePosition(fence, position, distanceM), distanceM };
}

/** Whether a phone's reading proves presence. The first refusal that applies wins. */
export function judgePresence(
  site: Site,
  reading: Position & JoinedWifi,
): Measured<PresenceRefusal> {
  const position = judgePosition(site, reading);
  if (!position.ok || isFacilityWifi(site, reading)) return position;
  return { ...position, ...refuse(422, 'wrong_wifi', 'Not on facility Wi-Fi') };
}

/** The server's check: presence, and that the phone worked from the same facility as it does. */
export function judgeTap(
  site: Site,
  tap: Position & JoinedWifi & { distanceM?: number; verified?: boolean },
): Measured<PresenceRefusal | 'mismatch'> {
  const presence = judgePresence(site, tap);
  const { distanceM = presence.distanceM, verified = true } = tap;
  const agrees = verified && Math.abs(distanceM - presence.distanceM) <= maxDistanceGapM;
  if (!presence.ok || agrees) return presence;
  return { ...presence, ...refuse(422, 'mismatch', 'Facility details have changed, try again') };
}
