import { bytesPerMb } from '../contract/fields.ts';
import { refuse, type Ruling } from '../refusal.ts';

export const mediaKinds = ['photo', 'video'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const maxPhotos = 4;
export const maxMediaMb: Record<MediaKind, number> = { photo: 5, video: 50 };
export const maxVideoS = 60;
export const maxPhotoMegapixels = 52;

export const emptyMediaFile = refuse(422, 'empty_file', 'The file is empty');

export function checkMediaSize(kind: MediaKind, sizeBytes: number): Ruling {
  const maxMb = maxMediaMb[kind];
  if (sizeBytes <= maxMb * bytesPerMb) return { ok: true };
  // Rounded up, so that a file just over the limit never reads as within it.
  const mb = Math.ceil((sizeBytes / bytesPerMb) * 10) / 10;
  return refuse(413, 'too_large', `The ${kind} is ${mb} MB. The limit is ${maxMb} MB`);
}

/** Counts whole seconds, because a camera stopped at 60 s writes a few frames more. */
export function checkVideoLength(seconds: number): Ruling<{ durationS: number }> {
  const durationS = Math.max(1, Math.round(seconds));
  if (durationS <= maxVideoS) return { ok: true, durationS };
  return refuse(422, 'too_long', `The video is ${durationS} s long. The limit is ${maxVideoS} s`);
}

export function checkPhotoPixels({ width, height }: { width: number; height: number }): Ruling {
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels <= maxPhotoMegapixels) return { ok: true };
  const message = `The photo has ${megapixels} megapixels. The limit is ${maxPhotoMegapixels}`;
  return refuse(422, 'too_many_pixels', message);
}

/** Whether one record may carry these files together. */
export function checkMediaSet(kinds: readonly MediaKind[]): Ruling {
  const videos = kinds.filter((kind) => kind === 'video').length;
  const photos = kinds.length - videos;
  if (videos > 0 && photos > 0) {
    return refuse(422, 'mixed_media', 'Attach photos or a video, not both');
  }
  if (videos > 1) return refuse(422, 'too_many_videos', 'Only 1 video can be attached');
  if (photos > maxPhotos) {
    return refuse(422, 'too_many_photos', `Only ${maxPhotos} photos can be attached`);
  }
  return { ok: true };
}
