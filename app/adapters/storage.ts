import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../src/services/storage';

/** MMKV works at once and throws; callers expect a rejection. */
function attempt<Result>(work: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(work()));
}

export function createStorage(): KeyValueStorage {
  const store = createMMKV({ id: 'sitehand' });
  return {
    getItem: (key) => attempt(() => store.getString(key) ?? null),
    setItem: (key, value) => attempt(() => store.set(key, value)),
    removeItem: (key) => attempt(() => void store.remove(key)),
  };
}
