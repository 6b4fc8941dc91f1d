import { dayMs } from '@sitehand/core';
import { and, isNull, lt } from 'drizzle-orm';
import type { Parts } from '../parts.ts';
import { removeFiles } from './stored-files.ts';
import { media } from './tables.ts';

const keptUnattachedMs = 2 * dayMs;

/** Rows go first, so that nothing can be attached once its file is gone. */
export async function removeUnattachedMedia({ db, files, clock }: Parts): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - keptUnattachedMs);
  const removed = await db
    .delete(media)
    .where(and(isNull(media.ownerId), lt(media.uploadedAt, cutoff)))
    .returning({ fileName: media.fileName });
  for (const { fileName } of removed) await removeFiles(files, fileName);
}
