import { checkMediaSet, mediaGoneCode, type Media, type MediaOwner } from '@sitehand/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database.ts';
import { HttpError, orRefuse } from '../http/errors.ts';
import { toMedia } from './record.ts';
import { media } from './tables.ts';

/** Gives a new record its media: uploads of this person's that nothing carries yet. */
export async function attachMedia(
  tx: Transaction,
  uploaderId: string,
  owner: MediaOwner,
  mediaIds: readonly string[] = [],
): Promise<void> {
  const ids = [...new Set(mediaIds)];
  if (ids.length === 0) return;
  const free = await tx
    .select({ id: media.id, kind: media.kind })
    .from(media)
    .where(and(inArray(media.id, ids), eq(media.uploaderId, uploaderId), isNull(media.ownerId)))
    .orderBy(media.id)
    .for('update');

  const gone = ids.filter((id) => !free.some((upload) => upload.id === id));
  if (gone.length > 0) {
    const message = 'An attached file is no longer available, upload it again';
    throw new HttpError(422, mediaGoneCode, message, { mediaIds: gone });
  }
  orRefuse(checkMediaSet(free.map(({ kind }) => kind)));

  for (const [position, id] of ids.entries()) {
    await tx
      .update(media)
      .set({ ownerType: owner.type, ownerId: owner.id, position })
      .where(eq(media.id, id));
  }
}

export async function mediaOf(db: Queryable, owner: MediaOwner): Promise<Media[]> {
  const rows = await db
    .select()
    .from(media)
    .where(and(eq(media.ownerId, owner.id), eq(media.ownerType, owner.type)))
    .orderBy(media.position);
  return rows.map(toMedia);
}
