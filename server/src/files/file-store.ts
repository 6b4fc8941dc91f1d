import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { hourMs } from '@sitehand/core';

/** The media folder, which all server processes share. Names are ours, never a caller's. */
export interface FileStore {
  folder: string;
  /** Where an upload lands until it is judged. */
  incomingFolder: string;
  /** Moves a file in from the incoming folder. It is safely on disk when this resolves. */
  keep: (incomingPath: string, name: string) => Promise<void>;
  write: (name: string, bytes: Uint8Array) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** Removes what a killed process left in the incoming folder. */
  removeAbandoned: () => Promise<void>;
}

const abandonedAfterMs = hourMs;

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore(path: string): Promise<FileStore> {
  const folder = resolve(path);
  const incomingFolder = join(folder, 'incoming');
  await mkdir(incomingFolder, { recursive: true, mode: 0o700 });

  async function keep(incomingPath: string, name: string): Promise<void> {
    await flush(incomingPath);
    await rename(incomingPath, join(folder, name));
    await flush(folder);
  }

  return {
    folder,
    incomingFolder,
    keep,
    async write(name, bytes) {
      const incomingPath = join(incomingFolder, randomUUID());
      try {
        await writeFile(incomingPath, bytes);
        await keep(incomingPath, name);
      } finally {
        await rm(incomingPath, { force: true });
      }
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    async removeAbandoned() {
      for (const name of await readdir(incomingFolder)) {
        const file = join(incomingFolder, name);
        // An upload under way may have been kept since the folder was listed.
        const { mtimeMs } = await stat(file).catch(() => ({ mtimeMs: Date.now() }));
        if (Date.now() - mtimeMs > abandonedAfterMs) await rm(file, { force: true });
      }
    },
  };
}
