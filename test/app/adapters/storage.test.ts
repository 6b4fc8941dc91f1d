import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { createStorage } from '../../../app/adapters/storage';
import { createVault } from '../../../app/adapters/vault';
import { platforms, runOn } from './platforms';

// Under Jest, MMKV gives its own in-memory store, a new one each time.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {
    items,
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      items.set(service, { username, password });
      return { service };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => items.delete(service)),
  };
  return jest.requireActual('react-native-keychain');
});

const keychain = NativeModules.RNKeychainManager;
const failure = (code) => Object.assign(new Error(code), { code });
const token = randomUUID();

describe.each(platforms)('on %s', (platform) => {
  runOn(platform);

  let storage;
  let vault;
  beforeEach(() => {
    keychain.items.clear();
    storage = createStorage();
    vault = createVault(storage);
  });

  test('storage keeps text, empty text too, and gives null for what it lacks', async () => {
    await storage.setItem('draft', '');
    expect(await storage.getItem('draft')).toBe('');
    await storage.removeItem('draft');
    expect(await storage.getItem('draft')).toBeNull();
  });

  test('a write that storage refuses is a rejection', async () => {
    await expect(storage.setItem('', 'text')).rejects.toThrow('empty key');
  });

  test('a token lasts over a launch, until it is cleared', async () => {
    expect(await vault.read()).toBeNull();
    await vault.write(token);
    expect(await createVault(storage).read()).toBe(token);
    await vault.clear();
    expect(keychain.items.size).toBe(0);
    expect(await vault.read()).toBeNull();
  });

  test('the token goes to the keychain alone, for this phone, with no prompt', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    await vault.write(token);
    const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
    expect(options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(options.accessControl).toBeUndefined();
    expect(JSON.stringify(setItem.mock.calls)).not.toContain(token);
  });

  test('a reinstall removes the token that the keychain kept', async () => {
    await vault.write(token);
    expect(await createVault(createStorage()).read()).toBeNull();
    expect(keychain.items.size).toBe(0);
  });

  test('an emptied keychain reads as no token', async () => {
    await vault.write(token);
    keychain.items.clear();
    expect(await vault.read()).toBeNull();
  });

  test('a sign-out that the keychain fails still holds at the next launch', async () => {
    await vault.write(token);
    keychain.resetGenericPasswordForOptions.mockRejectedValueOnce(failure('E_INTERNAL_ERROR'));
    await expect(vault.clear()).rejects.toThrow();
    expect(await createVault(storage).read()).toBeNull();
  });

  test('a write that the keychain declines is a rejection', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(vault.write(token)).rejects.toThrow('did not store');
  });

  test.each(['E_STORAGE_ACCESS_ERROR', 'E_INTERNAL_ERROR', 'E_AUTH_INTERACTION_NOT_ALLOWED'])(
    'report I2: after %s on reading, a new token can be stored and read',
    async (code) => {
      await vault.write(randomUUID());
      keychain.getGenericPasswordForOptions.mockRejectedValueOnce(failure(code));
      await expect(vault.read()).rejects.toMatchObject({ code });
      await vault.write(token);
      expect(await createVault(storage).read()).toBe(token);
    },
  );
});
