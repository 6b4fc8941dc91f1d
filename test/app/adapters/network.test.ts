import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetworkService } from '../../../app/adapters/network';
import { platforms, runOn } from './platforms';

// The library's own JavaScript runs, cache and probe included, over a stand-in for its native half.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const native = NativeModules.RNCNetInfo;
const settled = () => new Promise((resolve) => setTimeout(resolve));
const staffWifi = { route: 'wifi', ssid: 'Plant-Staff', bssid: 'a4:2b:8c:01:0e:b0' };

const nativeStates = {
  ios: ({ route, ssid = null, bssid = null }, type = route) => ({
    type,
    isConnected: type === route && !['none', 'unknown'].includes(route),
    details: type === 'wifi' ? { ssid, bssid } : {},
  }),
  android: ({ route, ssid, bssid, isWifiEnabled = true }, type = route) => ({
    type,
    isConnected: !['none', 'unknown'].includes(route),
    isInternetReachable: false,
    isWifiEnabled,
    details: type === 'wifi' ? { ssid, bssid } : {},
  }),
};

function phoneOn(platform, first) {
  let joined = first;
  native.getCurrentState.mockImplementation(async (type) => nativeStates[platform](joined, type));
  return {
    ...createNetworkService(),
    joinSilently: (next) => (joined = next),
    async join(next) {
      joined = next;
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeStates[platform](next));
      await settled();
    },
  };
}

describe.each(platforms)('on %s', (platform) => {
  runOn(platform);

  test.each(['wifi', 'cellular', 'vpn'])(
    'reads the exact name with traffic on %s',
    async (route) => {
      const phone = phoneOn(platform, { ...staffWifi, route, ssid: ' "Plant" staff ' });
      expect(await phone.readWifi()).toEqual({
        kind: 'wifi',
        ssid: ' "Plant" staff ',
        bssid: staffWifi.bssid,
      });
    },
  );

  test.each([
    ['A4:2B:8C:1:E:B0', staffWifi.bssid],
    ['02:00:00:00:00:00', null],
    ['0:0:0:0:0:0', null],
    ['', null],
    [undefined, null],
  ])('the access point %p reads as %p', async (bssid, expected) => {
    const reading = await phoneOn(platform, { ...staffWifi, bssid }).readWifi();
    expect(reading).toMatchObject({ bssid: expected });
  });

  test.each([
    ['wifi', 'unreadable'],
    ['cellular', 'mobile'],
    ['none', 'none'],
  ])('report W1: no name with traffic on %s is %s', async (route, kind) => {
    expect(await phoneOn(platform, { route }).readWifi()).toEqual({ kind });
  });

  test('reports W2 and W3: a name that changes with no event is read afresh', async () => {
    const phone = phoneOn(platform, { route: 'wifi' });
    await phone.readWifi();
    for (const ssid of ['Plant-Staff', 'Cafe-Guest']) {
      phone.joinSilently({ route: 'wifi', ssid });
      expect(await phone.readWifi()).toMatchObject({ ssid });
    }
  });

  test('a failing system call reads as unreadable', async () => {
    const phone = phoneOn(platform, staffWifi);
    await phone.readWifi();
    native.getCurrentState.mockRejectedValueOnce(new Error('SecurityException'));
    expect(await phone.readWifi()).toEqual({ kind: 'unreadable' });
  });

  test('report W4: Wi-Fi with no internet is connected, and no outside host is probed', async () => {
    const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('blocked'));
    const onChange = jest.fn();
    phoneOn(platform, staffWifi).watch(onChange);
    await settled();
    expect(onChange.mock.calls).toEqual([[true]]);
    expect(probe).not.toHaveBeenCalled();
  });

  test('a network that is not known yet is not called offline', async () => {
    const onChange = jest.fn();
    phoneOn(platform, { route: 'unknown' }).watch(onChange);
    await settled();
    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test('a watcher hears each change of network once, and nothing of a reading', async () => {
    const phone = phoneOn(platform, staffWifi);
    const onChange = jest.fn();
    const stop = phone.watch(onChange);
    await settled();
    await phone.join({ route: 'wifi', ssid: 'Cafe-Guest' });
    await phone.join({ route: 'none' });
    await phone.join({ route: 'cellular' });
    await phone.readWifi();
    stop();
    await phone.join({ route: 'none' });
    expect(onChange.mock.calls.flat()).toEqual([true, true, false, true]);
  });
});

describe('on ios alone', () => {
  runOn('ios');

  test('the system is told to give the Wi-Fi name', () => {
    phoneOn('ios', staffWifi);
    expect(native.configure.mock.lastCall[0]).toMatchObject({ shouldFetchWiFiSSID: true });
  });
});

describe('on android alone', () => {
  runOn('android');

  test.each([
    [true, 'unreadable'],
    [false, 'mobile'],
  ])('no name under a VPN, with the Wi-Fi switch %p, is %s', async (isWifiEnabled, kind) => {
    expect(await phoneOn('android', { route: 'vpn', isWifiEnabled }).readWifi()).toEqual({ kind });
  });
});
