import type { NetworkService, WifiReading } from '../../../app/src/services/network';
import { demoFacility } from '../../demo/people.ts';
import type { Conditions, Handset } from './conditions';

const readings: Record<Conditions['network'], WifiReading> = {
  facility_wifi: { kind: 'wifi', ssid: demoFacility.allowedSsids[0]!, bssid: '02:1a:11:f0:0e:b0' },
  other_wifi: { kind: 'wifi', ssid: 'RGH-Guest', bssid: '02:1a:11:f0:0e:b1' },
  unreadable: { kind: 'unreadable' },
  mobile: { kind: 'mobile' },
  offline: { kind: 'none' },
};

export function standInNetwork(handset: Handset): NetworkService {
  return {
    readWifi() {
      const { network, access } = handset.get();
      // Both systems withhold the network's name from an app without precise location.
      const withheld = readings[network].kind === 'wifi' && access !== 'granted';
      return Promise.resolve(readings[withheld ? 'unreadable' : network]);
    },
    watch(onChange) {
      const report = (): void => onChange(handset.get().network !== 'offline');
      report();
      return handset.watch(report, 'network');
    },
  };
}
