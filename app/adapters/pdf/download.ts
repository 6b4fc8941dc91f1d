import { CachesDirectoryPath, hash, moveFile } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { PdfService } from '../../src/services/pdf';
import { discard } from '../media/folders';

let downloads = 0;

async function holds(path: string, sha256: string): Promise<boolean> {
  return (await hash(path, 'sha256').catch(() => undefined)) === sha256;
}

export const download: PdfService['download'] = async ({ uri, headers }, sha256, signal) => {
  const path = `${CachesDirectoryPath}/${sha256}.pdf`;
  const cached = { uri: `file://${path}` };
  if (await holds(path, sha256)) return cached;
  if (signal.aborted) return { status: 0 };

  // The library writes any answer's body to the file, an error's too.
  const unchecked = `${path}.${++downloads}`;
  const task = BlobUtil.config({ path: unchecked }).fetch('GET', uri, headers);
  const cancel = (): void => void task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    const { status } = (await task).info();
    if (!(await holds(unchecked, sha256))) return { status };
    await moveFile(unchecked, path);
    return cached;
  } catch {
    return { status: 0 };
  } finally {
    signal.removeEventListener('abort', cancel);
    await discard(unchecked);
  }
};
