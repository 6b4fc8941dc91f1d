import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as permissions from 'react-native-permissions';
import { createLocationAccess } from '../../../app/adapters/location-access';
import { platforms, runOn } from './platforms';

jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { check, checkLocationAccuracy, request, requestMultiple } = jest.mocked(permissions);
const fine = 'android.permission.ACCESS_FINE_LOCATION';
const coarse = 'android.permission.ACCESS_COARSE_LOCATION';
const whenInUse = 'ios.permission.LOCATION_WHEN_IN_USE';

const holds = (statuses) => check.mockImplementation(async (name) => statuses[name] ?? 'denied');
const prompts = () => request.mock.calls.length + requestMultiple.mock.calls.length;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isLocationEnabled).mockResolvedValue(true);
  requestMultiple.mockResolvedValue({ [fine]: 'denied', [coarse]: 'denied' });
  holds({});
});

describe.each(platforms)('on %s', (platform) => {
  runOn(platform);

  test('a new install has not been asked, and checking does not ask', async () => {
    expect(await createLocationAccess().checkAccess()).toBe('not_asked');
    expect(prompts()).toBe(0);
  });

  test('location switched off is named before the permission', async () => {
    jest.mocked(isLocationEnabled).mockResolvedValue(false);
    holds({ [fine]: 'granted', [whenInUse]: 'blocked' });
    expect(await createLocationAccess().checkAccess()).toBe('switched_off');
  });

  test('a double tap raises one prompt, and a later tap another', async () => {
    const access = createLocationAccess();
    await Promise.all([access.requestAccess(), access.requestAccess()]);
    expect(prompts()).toBe(1);
    await access.requestAccess();
    expect(prompts()).toBe(2);
  });

  test.each(['blocked', 'approximate'] as const)("%s opens the app's settings", async (state) => {
    await createLocationAccess().openSettings(state);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on ios alone', () => {
  runOn('ios');

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['blocked', 'full', 'blocked'],
    ['unavailable', 'full', 'blocked'],
  ])('a prompt that ends %s with %s accuracy gives %s', async (status, accuracy, expected) => {
    checkLocationAccuracy.mockResolvedValue(accuracy);
    request.mockImplementationOnce(async (name) => {
      holds({ [name]: status });
      return status;
    });
    expect(await createLocationAccess().requestAccess()).toBe(expected);
    expect(request).toHaveBeenCalledWith(whenInUse);
  });
});

describe('on android alone', () => {
  runOn('android');

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('fine %s and coarse %s give %s, also at the next check', async (first, second, expected) => {
    const answers = { [fine]: first, [coarse]: second };
    requestMultiple.mockImplementationOnce(async () => {
      check.mockImplementation(async (name) =>
        answers[name] === 'granted' ? 'granted' : 'denied',
      );
      return answers;
    });
    const access = createLocationAccess();
    expect(await access.requestAccess()).toBe(expected);
    expect(await access.checkAccess()).toBe(expected);
    expect(requestMultiple).toHaveBeenCalledWith([fine, coarse]);
  });

  test('a block is forgotten at the next launch, and after a visit to Settings', async () => {
    requestMultiple.mockResolvedValue({ [fine]: 'blocked', [coarse]: 'blocked' });
    const access = createLocationAccess();
    await access.requestAccess();
    expect(await createLocationAccess().checkAccess()).toBe('not_asked');

    await access.openSettings('blocked');
    expect(await access.checkAccess()).toBe('not_asked');
    holds({ [fine]: 'granted' });
    expect(await access.checkAccess()).toBe('granted');
  });

  test('location switched off opens the page with the switch', async () => {
    await createLocationAccess().openSettings('switched_off');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});
