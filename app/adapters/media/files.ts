import { copyFile, exists, mkdir, readDir } from '@dr.pogodin/react-native-fs';
import type { KeptFiles } from '../../src/services/media';
import { discard, draftsFolder, pathOf, scratchFolders } from './folders';

// Android says it in the message, and iOS in the code.
const outOfSpace = /ENOSPC|NSCocoaErrorDomain:640/;

const keptPath = (name: string): string => `${draftsFolder}/${name}`;
const uriOf = (name: string): string => `file://${keptPath(name)}`;

async function empty(folder: string): Promise<void> {
  await Promise.all((await readDir(folder)).map(({ path }) => discard(path)));
}

export const keptFiles: KeptFiles = {
  async keep(uri, name) {
    try {
      await mkdir(draftsFolder, { NSURLIsExcludedFromBackupKey: true });
      await copyFile(pathOf(uri), keptPath(name));
    } catch (thrown) {
      await discard(keptPath(name));
      const error = thrown as Error & { code?: string };
      if (outOfSpace.test(`${error.code} ${error.message}`)) error.code = 'ENOSPC';
      throw error;
    }
  },
  uriOf,
  async partOf(name) {
    // Android would report a missing file as a network error, and fails a part that has no type.
    if (!(await exists(keptPath(name)))) return null;
    return { uri: uriOf(name), name, type: 'application/octet-stream' };
  },
  remove: (name) => discard(keptPath(name)),
  async clearCache() {
    await Promise.allSettled(scratchFolders.map(empty));
  },
};
