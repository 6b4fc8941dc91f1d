import { createHash, subtle } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from '../files/file-store.ts';
import { HttpError } from '../http/errors.ts';

/** Named by its content, so that storing one document can never replace another's. */
export function pdfName({ sha256 }: { sha256: string }): string {
  return `${sha256}.pdf`;
}

/** Hashes off the event loop, since a PDF may have 25 MB. */
export async function sha256Of(bytes: Uint8Array): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
}

export function requirePdf(bytes: Buffer): void {
  if (!/^\s*%PDF-\d/.test(bytes.toString('utf8', 0, 1024))) {
    throw new HttpError(422, 'not_pdf', 'The file is not a PDF', { field: 'file' });
  }
  if (bytes.lastIndexOf('%%EOF') < 0) {
    throw new HttpError(422, 'not_pdf', 'The file is not a whole PDF', { field: 'file' });
  }
}

export const alteredPdf = 'The stored PDF is not the one that was submitted, contact IT';

export async function isPdfIntact(
  files: FileStore,
  document: { sha256: string },
): Promise<boolean> {
  const hash = createHash('sha256');
  try {
    await pipeline(createReadStream(join(files.folder, pdfName(document))), hash);
    return hash.digest('hex') === document.sha256;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
}

export async function requireIntactPdf(
  files: FileStore,
  document: { sha256: string },
): Promise<void> {
  if (!(await isPdfIntact(files, document))) throw new HttpError(409, 'file_altered', alteredPdf);
}
