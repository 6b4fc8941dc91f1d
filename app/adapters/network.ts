import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { canonicalBssid } from '@sitehand/core';
import type { NetworkService, WifiReading } from '../src/services/network';

/** What the systems give in place of an address that they withhold. */
const maskedBssids = ['02:00:00:00:00:00', '00:00:00:00:00:00'];

function namedWifi(state: NetInfoState): WifiReading | null {
  if (state.type !== NetInfoStateType.wifi || !state.details.ssid) return null;
  const { ssid, bssid } = state.details;
  const address = bssid && canonicalBssid(bssid);
  return { kind: 'wifi', ssid, bssid: address && !maskedBssids.includes(address) ? address : null };
}

async function readWifi(): Promise<WifiReading> {
  // Naming the interface skips the cache, and works while a VPN or mobile data carries the traffic.
  const wifi = namedWifi(await NetInfo.fetch('wifi'));
  if (wifi) return wifi;

  const { type, isWifiEnabled } = await NetInfo.refresh();
  if (type === NetInfoStateType.wifi) return { kind: 'unreadable' };
  if (type === NetInfoStateType.cellular) return { kind: 'mobile' };
  // A VPN hides the network under it, which leaves the Wi-Fi switch as the best guess.
  if (type === NetInfoStateType.vpn) return { kind: isWifiEnabled ? 'unreadable' : 'mobile' };
  return { kind: 'none' };
}

/** Call it once: configuring the library again drops every listener. */
export function createNetworkService(): NetworkService {
  // By default iOS probes a Google host, and leaves the Wi-Fi name out.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    readWifi: () => readWifi().catch(() => ({ kind: 'unreadable' })),
    watch(onChange) {
      // Each refresh calls listeners too, so a watcher that reads the Wi-Fi would loop for ever.
      let reported: string | undefined;
      return NetInfo.addEventListener((state) => {
        // `isConnected` is also false while the type is still unknown, as at launch.
        const connected = state.type !== NetInfoStateType.none;
        const network = JSON.stringify([state.type, connected, namedWifi(state)]);
        if (network === reported) return;
        reported = network;
        onChange(connected);
      });
    },
  };
}
