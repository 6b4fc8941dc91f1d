import { promisify } from 'node:util';
import { bytesPerMb } from '@sitehand/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { FileStore } from '../files/file-store.ts';
import { HttpError } from './errors.ts';

export interface Upload {
  path: string;
  sizeBytes: number;
}

/** Streams a multipart body's one `file` to the incoming folder, and its fields to `req.body`. */
export async function receiveUpload(
  files: FileStore,
  { maxMb }: { maxMb: number },
  req: Request,
  res: Response,
): Promise<Upload> {
  const receive = multer({
    storage: multer.diskStorage({ destination: files.incomingFolder }),
    limits: { fileSize: maxMb * bytesPerMb, files: 1, fields: 100, fieldSize: 64 * 1024 },
  }).single('file');

  await promisify(receive)(req, res).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new HttpError(413, 'too_large', `The file is over ${maxMb} MB`)
      : new HttpError(400, 'malformed', `The upload could not be read (${error.message})`);
  });
  if (!req.file) throw new HttpError(400, 'malformed', 'Send one multipart field named "file"');
  return { path: req.file.path, sizeBytes: req.file.size };
}
