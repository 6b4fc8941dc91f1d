import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenVault } from '../src/services/storage';

const service = 'com.sitehand.app.token';

// The iOS keychain outlives the app and the app's storage does not. A token without this mark
// was left by an earlier install, or by a sign-out that the keychain failed.
const mark = 'vault.holdsToken';

export function createVault(storage: KeyValueStorage): TokenVault {
  async function clear(): Promise<void> {
    await Promise.all([storage.removeItem(mark), resetGenericPassword({ service })]);
  }

  return {
    async read() {
      if ((await storage.getItem(mark)) === null) {
        await clear();
        return null;
      }
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async write(token) {
      // Readable on a locked phone, for alerts; never prompts, and never moves to another phone.
      const saved = await setGenericPassword('token', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not store the token');
      await storage.setItem(mark, 'yes');
    },
    clear,
  };
}
