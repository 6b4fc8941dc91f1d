import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationAccess, PositionService } from '../src/services/position';

interface LocationPermission {
  read: () => Promise<LocationAccess>;
  prompt: () => Promise<unknown>;
  openSettings: PositionService['openSettings'];
}

function iosPermission(): LocationPermission {
  const whenInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
  return {
    async read() {
      const status = await check(whenInUse);
      // The library calls an undecided permission "denied".
      if (status === 'denied') return 'not_asked';
      if (status !== 'granted') return 'blocked';
      return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
    },
    prompt: () => request(whenInUse),
    // An app may open only its own page, even when Location Services are off.
    openSettings: () => Linking.openSettings(),
  };
}

function androidPermission(): LocationPermission {
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PERMISSIONS.ANDROID;
  // Only a prompt tells refusals apart. A dismissed one also says "blocked", so this is not saved.
  let refusal: LocationAccess = 'not_asked';
  return {
    async read() {
      if ((await check(fine)) === 'granted') return 'granted';
      return (await check(coarse)) === 'granted' ? 'approximate' : refusal;
    },
    async prompt() {
      const answers = await requestMultiple([fine, coarse]);
      refusal = answers[fine] === 'blocked' ? 'blocked' : 'denied';
    },
    openSettings(access) {
      if (access === 'switched_off') {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      // Choosing "Ask every time" there lifts a refusal, and no check would show it.
      refusal = 'not_asked';
      return Linking.openSettings();
    },
  };
}

export function createLocationAccess(): Omit<PositionService, 'watch'> {
  const permission = Platform.OS === 'ios' ? iosPermission() : androidPermission();
  let prompting: Promise<unknown> | null = null;

  // The switch comes first: while it is off, iOS reports every app as blocked.
  async function checkAccess(): Promise<LocationAccess> {
    return (await isLocationEnabled()) ? permission.read() : 'switched_off';
  }

  return {
    checkAccess,
    async requestAccess() {
      // Android answers a second prompt "blocked" while the first is showing.
      prompting ??= permission.prompt().finally(() => (prompting = null));
      await prompting;
      return checkAccess();
    },
    openSettings: permission.openSettings,
  };
}
