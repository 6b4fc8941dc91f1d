import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { fileToServe, type MayReadOwner } from './serve.ts';
import { uploadMedia } from './upload.ts';

export function mediaRoutes(parts: Parts, mayReadOwner: MayReadOwner): Routes<'media'> {
  return {
    uploadMedia: ({ actor, input, upload }) => uploadMedia(parts, actor.id, upload, input.id),
    getMedia: ({ actor, input }) => fileToServe(parts.db, mayReadOwner, actor, input),
  };
}
