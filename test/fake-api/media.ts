import { mediaGoneCode, type Media, type MediaKind, type MediaOwner } from '@sitehand/core';
import { newId } from './directory';
import type { FakeRoutes } from './fake-api';

export function mediaFixture(kind: MediaKind, id = newId()): Media {
  return {
    ...{ id, kind, ownerType: null, ownerId: null, url: `/media/${id}` },
    ...{ sizeBytes: 90_000, width: 1280, height: 720, durationS: kind === 'video' ? 40 : null },
  };
}

export type FakeMedia = ReturnType<typeof fakeMedia>;

export function fakeMedia() {
  const uploads = new Map<string, Media>();

  function attach(owner: MediaOwner, ids: string[] = []): Media[] {
    const mediaIds = ids.filter((id) => !uploads.has(id));
    if (mediaIds.length > 0) throw { status: 422, code: mediaGoneCode, message: 'Gone', mediaIds };
    return ids.map((id) => ({ ...uploads.get(id), ownerType: owner.type, ownerId: owner.id }));
  }

  const routes: FakeRoutes = {
    // No bytes reach the fake, so every upload is a photo.
    uploadMedia: ({ id = newId() }) => uploads.set(id, mediaFixture('photo', id)).get(id),
  };
  return { uploads, attach, routes };
}
