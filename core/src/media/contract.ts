import { z } from 'zod';
import { byId, idSchema, maxPageSize, nothing } from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { maxMediaMb, mediaKinds } from './limits.ts';

export const mediaOwnerTypes = ['request', 'work_order'] as const;

export interface MediaOwner {
  type: (typeof mediaOwnerTypes)[number];
  id: string;
}

export const mediaSchema = z.object({
  id: idSchema,
  ownerType: z.enum(mediaOwnerTypes).nullable().describe('Null until it is attached'),
  ownerId: idSchema.nullable(),
  kind: z.enum(mediaKinds),
  url: z.string().describe('A path on this server, which needs the access token'),
  sizeBytes: z.int(),
  durationS: z.int().nullable(),
  width: z.int(),
  height: z.int(),
});
export type Media = z.infer<typeof mediaSchema>;

/** The uploads that a new record attaches, in the order in which it shows them. */
export const mediaIdsSchema = z.array(idSchema).max(maxPageSize, 'Too many files');

/** Refuses an attach. The error's `mediaIds` names the files to upload again. */
export const mediaGoneCode = 'media_gone';

export const mediaContract = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload one photo or video, to be attached to a request within two days',
    access: 'signedIn',
    input: z.object({ id: idSchema.optional() }),
    output: mediaSchema,
    answer: 'created',
    upload: { maxMb: maxMediaMb.video },
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: "A photo, a photo's thumbnail or a video. Byte ranges are served",
    access: 'signedIn',
    input: byId.extend({ size: z.enum(['full', 'thumb']).default('full') }),
    output: nothing,
    answer: 'file',
  },
} as const satisfies AreaContract;
