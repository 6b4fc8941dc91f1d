import { randomUUID } from 'node:crypto';
import { checkMediaSize, emptyMediaFile, type Media, type MediaKind } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import type { Database } from '../db/database.ts';
import { isOutage } from '../db/errors.ts';
import type { FileStore } from '../files/file-store.ts';
import { HttpError, idTaken, orRefuse, refused } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import type { Upload } from '../http/uploads.ts';
import type { Parts } from '../parts.ts';
import { storePhoto } from './photo.ts';
import { toMedia } from './record.ts';
import { removeFiles, type Content } from './stored-files.ts';
import { media } from './tables.ts';
import { storeVideo } from './video.ts';

const kindOfType: Record<string, MediaKind> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
  'image/heic': 'photo',
  'image/heif': 'photo',
  'video/mp4': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
  'video/x-m4v': 'video',
};

/** Judges the file by its bytes, whatever its name and declared type say, and stores it. */
async function store(
  files: FileStore,
  { path, sizeBytes }: Upload,
  name: string,
): Promise<Content> {
  if (sizeBytes === 0) throw refused(emptyMediaFile);
  const contentType = (await fileTypeFromFile(path))?.mime ?? '';
  const kind = kindOfType[contentType];
  if (!kind) {
    const message = 'The file is not a photo (JPEG, PNG, WebP, HEIC) or a video (MP4, MOV, WebM)';
    throw new HttpError(422, 'unsupported_type', message);
  }
  orRefuse(checkMediaSize(kind, sizeBytes));
  if (kind === 'photo') return storePhoto(files, path, name);
  return { kind, contentType, sizeBytes, ...(await storeVideo(files, path, name)) };
}

async function sentBefore(
  db: Database,
  uploaderId: string,
  id: string,
): Promise<Created<Media> | undefined> {
  const [row] = await db.select().from(media).where(eq(media.id, id));
  if (row && row.uploaderId !== uploaderId) throw idTaken();
  return row && { record: toMedia(row), isNew: false };
}

/** The files are on disk before their row exists, so a row never points at nothing. */
export async function uploadMedia(
  { db, files, clock }: Parts,
  uploaderId: string,
  upload: Upload,
  id: string = randomUUID(),
): Promise<Created<Media>> {
  const earlier = await sentBefore(db, uploaderId, id);
  if (earlier) return earlier;

  const fileName = `media-${randomUUID()}`;
  try {
    const content = await store(files, upload, fileName);
    const [row] = await db
      .insert(media)
      .values({ ...content, id, uploaderId, fileName, uploadedAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (row) return { record: toMedia(row), isNew: true };
  } catch (error) {
    // When the database's answer is lost, the row may exist after all.
    if (!isOutage(error)) await removeFiles(files, fileName);
    throw error;
  }

  await removeFiles(files, fileName);
  const winner = await sentBefore(db, uploaderId, id);
  if (!winner) throw idTaken();
  return winner;
}
