import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/storage';

type Entries = Record<string, { data?: unknown }>;

/**
 * Storage for the saved reads that gives each one's data a key of its own. As one value, every
 * small read would rewrite them all, a catalogue of ten thousand products included.
 */
export function savedStorage(storage: KeyValueStorage): Storage {
  let written: Entries = {};
  const readJson = async (key: string): Promise<unknown> =>
    JSON.parse((await storage.getItem(key)) ?? 'null');

  return {
    ...storage,
    async getItem(root: string) {
      const index = ((await readJson(root)) ?? {}) as Entries;
      for (const [key, entry] of Object.entries(index)) {
        written[key] = { ...entry, data: (await readJson(`${root} ${key}`)) ?? undefined };
      }
      return written;
    },
    async setItem(root: string, entries: Entries) {
      const before = written;
      written = { ...entries };
      const all = Object.entries(entries);
      const gone = Object.keys(before).filter((key) => !entries[key]);
      const index = Object.fromEntries(all.map(([key, { data, ...rest }]) => [key, rest]));
      const changed = all.filter(([key, { data }]) => data !== before[key]?.data);
      // In this order no data is ever stored that the index does not list, so sign-out finds it all.
      await Promise.all([
        ...gone.map((key) => storage.removeItem(`${root} ${key}`)),
        storage.setItem(root, JSON.stringify(index)),
        ...changed.map(([key, { data }]) =>
          storage.setItem(`${root} ${key}`, JSON.stringify(data)),
        ),
      ]);
    },
  };
}
