import type { Unsubscribe } from './device';

export type WifiReading =
  | { kind: 'wifi'; ssid: string; bssid: string | null }
  /** On Wi-Fi, but the system withholds its name. */
  | { kind: 'unreadable' }
  | { kind: 'mobile' }
  | { kind: 'none' };

export interface NetworkService {
  /** Asks the system afresh each time. Never rejects. */
  readWifi: () => Promise<WifiReading>;
  /** Reports whether the phone has any network: soon after the call, then on each change of network. */
  watch: (onChange: (connected: boolean) => void) => Unsubscribe;
}
