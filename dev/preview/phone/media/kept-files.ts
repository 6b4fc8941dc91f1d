import type { KeptFiles } from '../../../../app/src/services/media';

export const keptScheme = 'kept:';

/** The browser's Cache Storage holds large files over a reload. */
const shelf = (): Promise<Cache> => caches.open('kept-files');

export async function readKept(name: string): Promise<Blob | null> {
  return (await (await shelf()).match(name))?.blob() ?? null;
}

export const browserFiles: KeptFiles = {
  async keep(uri, name) {
    await (await shelf()).put(name, new Response(await (await fetch(uri)).blob()));
  },
  uriOf: (name) => keptScheme + name,
  partOf: readKept,
  remove: async (name) => void (await (await shelf()).delete(name)),
  // The views hold a download only while they show it.
  clearCache: () => Promise.resolve(),
};
