import type { Facility } from '../directory/contract.ts';

export interface JoinedWifi {
  /** Null off Wi-Fi. */
  ssid: string | null;
  bssid?: string | null;
}

/** iOS drops each octet's leading zero, and controllers export addresses in capitals or with dashes. */
export function canonicalBssid(bssid: string): string {
  return bssid
    .trim()
    .toLowerCase()
    .split(/[:-]/)
    .map((octet) => octet.padStart(2, '0'))
    .join(':');
}

export function isFacilityWifi(
  { allowedSsids, allowedBssids }: Pick<Facility, 'allowedSsids' | 'allowedBssids'>,
  { ssid, bssid }: JoinedWifi,
): boolean {
  if (ssid === null || !allowedSsids.includes(ssid)) return false;
  if (allowedBssids.length === 0) return true;
  return !!bssid && allowedBssids.map(canonicalBssid).includes(canonicalBssid(bssid));
}
