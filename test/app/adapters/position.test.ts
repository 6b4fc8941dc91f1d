import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createPositionService } from '../../../app/adapters/position';
import { platforms, runOn } from './platforms';

jest.mock('../../../app/adapters/location-access', () => ({ createLocationAccess: () => ({}) }));
// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = {
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const { startObserving, stopObserving } = NativeModules.RNFusedLocation;
const running = () => startObserving.mock.calls.length - stopObserving.mock.calls.length;

function emitFix({ accuracy = 12, ageS = 0, ...rest } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 41.01, longitude: 28.97, accuracy },
    timestamp: Date.now() - ageS * 1000,
    ...rest,
  });
}
const emitError = (code) => DeviceEventEmitter.emit('geolocationError', { code, message: '' });

let position;
const stops = [];

function watch() {
  const [onFix, onTrouble] = [jest.fn(), jest.fn()];
  const stop = position.watch(onFix, onTrouble);
  stops.push(stop);
  return { onFix, onTrouble, stop, ages: () => onFix.mock.calls.map(([fix]) => fix.fixAgeS) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  position = createPositionService();
});

afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.runAllTimers();
  expect(running()).toBe(0);
});

describe.each(platforms)('on %s', (platform) => {
  runOn(platform);

  test('asks for the best accuracy each second, with no dialog', () => {
    watch();
    expect(startObserving.mock.calls[0][0]).toMatchObject({
      accuracy: { android: 'high', ios: 'best' },
      distanceFilter: 0,
      interval: 1000,
      forceRequestLocation: true,
      showLocationDialog: false,
    });
  });

  test('hands over a fix, but none of unknown or invalid accuracy', () => {
    const { onFix } = watch();
    [0, -1, 2000].forEach((accuracy) => emitFix({ accuracy }));
    expect(onFix.mock.calls).toEqual([
      [{ lat: 41.01, lng: 28.97, accuracyM: 2000, fixAgeS: 0, mocked: false }],
    ]);
  });

  test('Home and Attendance share one watch, which ends with the last of them', () => {
    const [home, attendance] = [watch(), watch()];
    emitFix();
    home.stop();
    home.stop();
    emitFix();
    expect(startObserving).toHaveBeenCalledTimes(1);
    expect(home.onFix).toHaveBeenCalledTimes(1);
    expect(attendance.onFix).toHaveBeenCalledTimes(2);

    attendance.stop();
    expect(running()).toBe(0);
  });

  test('report A1: a later watcher makes the phone report anew, and gets no earlier fix', () => {
    watch();
    emitFix();
    const tap = watch();
    expect(startObserving).toHaveBeenCalledTimes(2);
    expect(running()).toBe(1);
    expect(tap.onFix).not.toHaveBeenCalled();
  });

  test.each([1, 2, 3, 4, 5, -1])('error %i is trouble, and the watch starts again', (code) => {
    const { onFix, onTrouble } = watch();
    emitError(code);
    expect(onTrouble.mock.calls).toEqual([[]]);

    jest.runAllTimers();
    expect(startObserving).toHaveBeenCalledTimes(2);
    emitFix();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('a watch that recovers by itself is left running', () => {
    watch();
    emitError(2);
    emitFix();
    jest.runAllTimers();
    expect(stopObserving).not.toHaveBeenCalled();
  });

  test.each([
    ['its first fix', () => emitFix()],
    ['its first error', () => emitError(1)],
    ['a silent wait', () => jest.runAllTimers()],
  ])('a watch given up while it starts is stopped only after %s', (_, start) => {
    const { onFix, onTrouble, stop } = watch();
    stop();
    expect(running()).toBe(1);

    start();
    expect(running()).toBe(0);
    expect(onFix).not.toHaveBeenCalled();
    expect(onTrouble).not.toHaveBeenCalled();
  });
});

describe('on ios alone', () => {
  runOn('ios');

  test('a fix is as old as its timestamp, and a stale one from the cache is dropped', () => {
    const { ages } = watch();
    [3600, 31, 30, 4, -2].forEach((ageS) => emitFix({ ageS }));
    expect(ages()).toEqual([30, 4, 0]);
  });
});

describe('on android alone', () => {
  runOn('android');

  test('report A2: a fix is new on arrival, however wrong the clock', () => {
    const { ages } = watch();
    [2700, -2700].forEach((ageS) => emitFix({ ageS }));
    expect(ages()).toEqual([0, 0]);
  });

  test('report A5: a simulated fix is flagged, and the next real one is not', () => {
    const { onFix } = watch();
    [true, false].forEach((mocked) => emitFix({ mocked }));
    expect(onFix.mock.calls.map(([fix]) => fix.mocked)).toEqual([true, false]);
  });
});
