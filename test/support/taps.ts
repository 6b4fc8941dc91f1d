import { demoFacility } from '../../dev/demo/people.ts';
import { pointFrom } from '../../dev/geography.ts';

/** A tap that passes every check at a world's facility, unless something is changed. */
export function tapOf(type: 'in' | 'out', { metres = 20, ...changes } = {}) {
  return {
    type,
    ...pointFrom(demoFacility, metres),
    accuracyM: 15,
    ssid: demoFacility.allowedSsids[0],
    deviceId: 'test-phone',
    ...changes,
  };
}
