import { addressOf, contract, type Media } from '@sitehand/core';
import type { MediaRow } from './tables.ts';

export function toMedia(row: MediaRow): Media {
  const { id, ownerType, ownerId, kind, sizeBytes, durationS, width, height } = row;
  const url = addressOf(contract.getMedia, { id }).path;
  return { id, ownerType, ownerId, kind, url, sizeBytes, durationS, width, height };
}
