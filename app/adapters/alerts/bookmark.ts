import { z } from 'zod';
import type { Services } from '../../src/services';

const key = 'alerts.bookmark';

const bookmarkSchema = z.object({ token: z.string(), signInId: z.string(), cursor: z.int() });

/** This phone's device token, and how far it has been told for which sign-in. */
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** A store that fails must not stop alerts: at worst some are raised again after a restart. */
export function saveBookmark(storage: Services['storage'], bookmark: Bookmark): void {
  storage.setItem(key, JSON.stringify(bookmark)).catch(() => {});
}

export async function loadBookmark({
  device,
  storage,
}: Pick<Services, 'device' | 'storage'>): Promise<Bookmark> {
  try {
    return bookmarkSchema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    const first = { token: device.newId(), signInId: '', cursor: 0 };
    saveBookmark(storage, first);
    return first;
  }
}
