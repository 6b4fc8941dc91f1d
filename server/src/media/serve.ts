import type { Checked, MediaOwner } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import type { StoredFile } from '../http/handler.ts';
import { thumbnailName } from './stored-files.ts';
import { media, type MediaRow } from './tables.ts';

/** Whether this person may read the record that carries the media. */
export type MayReadOwner = (actor: Actor, owner: MediaOwner) => Promise<boolean>;

async function mayRead(actor: Actor, row: MediaRow, mayReadOwner: MayReadOwner): Promise<boolean> {
  const { uploaderId, ownerType: type, ownerId: id } = row;
  if (uploaderId === actor.id) return true;
  return type !== null && id !== null && mayReadOwner(actor, { type, id });
}

export async function fileToServe(
  db: Database,
  mayReadOwner: MayReadOwner,
  actor: Actor,
  { id, size }: Checked<'getMedia'>,
): Promise<StoredFile> {
  const [row] = await db.select().from(media).where(eq(media.id, id));
  if (!row || !(await mayRead(actor, row, mayReadOwner))) throw notFound('File');
  const { kind, fileName, contentType } = row;
  if (size === 'full') return { name: fileName, contentType };
  if (kind === 'video') throw notFound('Thumbnail');
  return { name: thumbnailName(fileName), contentType };
}
