import type { FileStore } from '../files/file-store.ts';
import type { MediaRow } from './tables.ts';

/** What is learned from a file's content. */
export type Content = Pick<
  MediaRow,
  'kind' | 'contentType' | 'sizeBytes' | 'durationS' | 'width' | 'height'
>;

export function thumbnailName(fileName: string): string {
  return `${fileName}-thumb`;
}

export async function removeFiles(files: FileStore, fileName: string): Promise<void> {
  await Promise.all([files.remove(fileName), files.remove(thumbnailName(fileName))]);
}
