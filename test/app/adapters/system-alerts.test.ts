import { Linking, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import { createSystemAlerts } from '../../../app/adapters/alerts/system-alerts';
import { createHandset } from '../../../dev/preview/stand-ins/conditions';
import { standInDevice } from '../../../dev/preview/stand-ins/device';
import { platforms, runOn } from './platforms';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
// The library's checks read the platform once. This has them check both platforms' parts.
jest.mock('react-native-notify-kit/dist/utils', () => ({
  ...jest.requireActual('react-native-notify-kit/dist/utils'),
  isAndroid: true,
}));

const library = jest.mocked(notifee);
const settled = () => new Promise((resolve) => setTimeout(resolve));
const link = { userId: 'me', about: { id: 'n1', targetType: 'work_order', targetId: 'o1' } };
const tapped = { id: 'n1', data: { link: JSON.stringify(link) } };

function launch(memory = new Map()) {
  const handset = createHandset({}, jest.fn());
  return { handset, memory, alerts: createSystemAlerts(standInDevice(handset, memory)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

describe.each(platforms)('on %s', (platform) => {
  runOn(platform);

  test("an alert passes the library's own checks, and people's text stays text", async () => {
    launch().alerts.show({ id: 'n1', title: 'New task', body: 'Bar <b>2 & low', link });
    await settled();

    expect(validateNotification(library.displayNotification.mock.lastCall[0])).toMatchObject({
      ...tapped,
      body: platform === 'android' ? 'Bar &lt;b>2 &amp; low' : 'Bar <b>2 & low',
    });
  });

  test('a tap waits for the listener, and is followed once however often it is reported', async () => {
    const { alerts, memory } = launch();
    const [onEvent] = library.onBackgroundEvent.mock.lastCall;
    await onEvent({ type: EventType.PRESS, detail: { notification: tapped } });
    library.getInitialNotification.mockResolvedValue({ notification: tapped });

    const listener = jest.fn();
    alerts.onTap(listener);
    await onEvent({ type: EventType.DISMISSED, detail: { notification: { ...tapped, id: 'n2' } } });
    await onEvent({ type: EventType.PRESS, detail: { notification: { id: 'connection' } } });
    launch(memory).alerts.onTap(listener);
    await settled();

    expect(listener.mock.calls).toEqual([[link]]);
  });

  test('the tap that started the app is followed with no event', async () => {
    library.getInitialNotification.mockResolvedValue({ notification: tapped });
    const listener = jest.fn();
    launch().alerts.onTap(listener);
    await settled();
    expect(listener.mock.calls).toEqual([[link]]);
  });
});

test.each([
  ['ios', { status: -1 }, 'blocked', library.requestPermission],
  ['ios', { status: 0 }, 'blocked', Linking.openSettings],
  ['ios', {}, 'while_open', null],
  ['android', { status: 0 }, 'blocked', library.openNotificationSettings],
  ['android', { channelOff: true }, 'blocked', library.openNotificationSettings],
  ['android', { saving: true }, 'battery_saving', library.openBatteryOptimizationSettings],
  ['android', { activity: 'BatteryActivity' }, 'maker_decides', library.openPowerManagerSettings],
  ['android', {}, 'always', null],
])('%s with %j has the reach %s', async (platform, phone, reach, remedy) => {
  jest.replaceProperty(Platform, 'OS', platform);
  library.getNotificationSettings.mockResolvedValue({ authorizationStatus: phone.status ?? 1 });
  library.isChannelBlocked.mockResolvedValue(!!phone.channelOff);
  library.isBatteryOptimizationEnabled.mockResolvedValue(!!phone.saving);
  library.getPowerManagerInfo.mockResolvedValue({ activity: phone.activity ?? null });
  const { alerts } = launch();

  expect(await alerts.checkReach()).toBe(reach);
  if (!remedy) return;
  alerts.mend(reach);
  await settled();
  expect(remedy).toHaveBeenCalledTimes(1);
});

describe("Android's foreground service", () => {
  runOn('android');
  const runTask = () => library.registerForegroundService.mock.lastCall[0]({});

  test('starts only from the foreground, and ends with its task on sign-out', async () => {
    const { alerts, handset } = launch();
    handset.set({ inForeground: false });
    alerts.keepRunning(true);
    await settled();
    expect(library.displayNotification).not.toHaveBeenCalled();

    handset.set({ inForeground: true });
    await settled();
    const { android } = validateNotification(library.displayNotification.mock.lastCall[0]);
    expect(android).toMatchObject({ asForegroundService: true, smallIcon: 'ic_notification' });

    const task = runTask();
    alerts.keepRunning(false);
    await task;
    expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('is stopped when the sign-in ended while it was still starting', async () => {
    const { alerts } = launch();
    alerts.keepRunning(true);
    alerts.keepRunning(false);
    await runTask();
    expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
