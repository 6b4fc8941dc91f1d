import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const draftsFolder = `${DocumentDirectoryPath}/drafts`;

/** Where the picker, the compressor and the viewers leave files. The last two are Android's. */
export const scratchFolders = [
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath && `${ExternalDirectoryPath}/Pictures`,
].filter(Boolean);

export function pathOf(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

/** A file that is already gone rejects too, and one left behind must block nothing. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}
