import type { Media } from '@sitehand/core';
import { i18next } from '../../i18n';
import type { DraftFile } from './draft-files';

/** A file on the server or on this phone. */
export type Viewable = Media | DraftFile;

export function lengthOf({ durationS }: Viewable): string {
  const seconds = durationS ?? 0;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function nameOf(item: Viewable, among: readonly Viewable[]): string {
  if (item.kind === 'video') return i18next.t('media:video', { length: lengthOf(item) });
  if (among.length === 1) return i18next.t('media:onlyPhoto');
  return i18next.t('media:photo', { number: among.indexOf(item) + 1, count: among.length });
}
