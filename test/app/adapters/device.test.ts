import { idSchema } from '@sitehand/core';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getUniqueId } from 'react-native-device-info';
import { getNumberFormatSettings } from 'react-native-localize';
import { device } from '../../../app/adapters/device';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getUniqueId: jest.fn() }));
jest.mock('react-native-localize', () => ({ getNumberFormatSettings: jest.fn() }));
// Hermes has no `crypto`, so ids must come through the polyfill here too.
jest.mock('react-native-get-random-values', () => {
  const { randomBytes } = jest.requireActual('node:crypto');
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  jest.requireActual('react-native').NativeModules.RNGetRandomValues = {
    getRandomBase64: (length) => randomBytes(length).toString('base64'),
  };
  globalThis.RN$Bridgeless = true;
  return jest.requireActual('react-native-get-random-values');
});

test.each([
  ['ios', 'FCDBD8EF-62FC-4ECB-B2F5-92C9E79AC7F9'],
  ['android', 'dd96dec43fb81c97'],
])('the id of an %s phone is passed on as it is', async (_, id) => {
  jest.mocked(getUniqueId).mockResolvedValue(id);
  expect(await device.id()).toBe(id);
});

test('new ids differ, and the server takes them', () => {
  const ids = Array.from({ length: 50 }, device.newId);
  expect(new Set(ids.map((id) => idSchema.parse(id))).size).toBe(50);
});

test("the decimal mark follows the phone's region as it changes", () => {
  for (const [decimalSeparator, groupingSeparator] of ['.,', ',.']) {
    jest.mocked(getNumberFormatSettings).mockReturnValue({ decimalSeparator, groupingSeparator });
    expect(device.decimalMark()).toBe(decimalSeparator);
  }
});

test('the splash fades out', () => {
  device.hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
] as const)('an app that is %s is in the foreground: %p', (state, expected) => {
  AppState.currentState = state;
  expect(device.isInForeground()).toBe(expected);
});

test.each([
  ['android, to Settings and back', ['background', 'active'], [false, true]],
  ['ios, to Settings and back', ['inactive', 'background', 'active'], [false, true]],
  ['ios, to Control Center and back', ['inactive', 'active'], [true]],
] as const)('watching the foreground on %s', (_, states, expected) => {
  const onChange = jest.fn();
  const stop = device.watchForeground(onChange);
  const { lastCall, results } = jest.mocked(AppState.addEventListener).mock;
  states.forEach((state) => lastCall[1](state));
  expect(onChange.mock.calls.flat()).toEqual(expected);

  stop();
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});
