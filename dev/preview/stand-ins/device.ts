import type { Services } from '../../../app/src/services';
import app from '../../../app/package.json';
import { demoFacility } from '../../demo/people.ts';
import type { Handset } from './conditions';
import { standInNetwork } from './network';
import { StandInDateTimePicker } from './picker/DateTimePicker';
import { standInPosition } from './position';
import { standInSystemAlerts } from './system-alerts';

/** Where one phone keeps what outlives a restart. A Map will do. */
export interface Memory {
  get: (key: string) => string | null | undefined;
  set: (key: string, value: string) => unknown;
  delete: (key: string) => unknown;
}

export const keychainKey = 'keychain';

type DeviceServices = Pick<
  Services,
  | 'build'
  | 'DateTimePicker'
  | 'device'
  | 'network'
  | 'position'
  | 'storage'
  | 'systemAlerts'
  | 'vault'
>;

/** The stand-ins that need no browser, which the screen tests use too. */
export function standInDevice(handset: Handset, memory: Memory): DeviceServices {
  const storage: Services['storage'] = {
    getItem: (key) => Promise.resolve(memory.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void memory.set(key, value)),
    removeItem: (key) => Promise.resolve(void memory.delete(key)),
  };
  const deviceId = memory.get('device-id') ?? `preview-${crypto.randomUUID()}`;
  memory.set('device-id', deviceId);

  return {
    build: { organizationName: demoFacility.name, version: app.version },
    DateTimePicker: StandInDateTimePicker,
    device: {
      id: () => Promise.resolve(deviceId),
      newId: () => crypto.randomUUID(),
      decimalMark: () => (1.5).toLocaleString().charAt(1),
      hideSplash() {},
      vibrate() {},
      usesScreenReader: () => Promise.resolve(false),
      isInForeground: () => handset.get().inForeground,
      watchForeground: (onChange) =>
        handset.watch(() => onChange(handset.get().inForeground), 'inForeground'),
    },
    network: standInNetwork(handset),
    position: standInPosition(handset),
    storage,
    systemAlerts: standInSystemAlerts(handset),
    vault: {
      read: () => storage.getItem(keychainKey),
      write: (token) => storage.setItem(keychainKey, token),
      clear: () => storage.removeItem(keychainKey),
    },
  };
}
