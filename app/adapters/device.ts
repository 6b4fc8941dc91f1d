import 'react-native-get-random-values';
import { AccessibilityInfo, AppState, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getUniqueId } from 'react-native-device-info';
import { getNumberFormatSettings } from 'react-native-localize';
import { v4 as randomUuid } from 'uuid';
import type { DeviceService } from '../src/services/device';

export const device: DeviceService = {
  id: () => getUniqueId(),
  newId: () => randomUuid(),
  decimalMark: () => getNumberFormatSettings().decimalSeparator,
  hideSplash: () => void BootSplash.hide({ fade: true }),
  vibrate: () => Vibration.vibrate(),
  usesScreenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  // iOS is "inactive" under a system prompt or Control Center, with the app still on screen.
  isInForeground: () => AppState.currentState !== 'background',
  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onChange(state !== 'background');
    });
    return () => subscription.remove();
  },
};
