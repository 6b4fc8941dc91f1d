import { checkVideoLength } from '@sitehand/core';
import { FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';
import type { FileStore } from '../files/file-store.ts';
import { HttpError, orRefuse } from '../http/errors.ts';
import { refuseAsDamaged } from './errors.ts';
import type { Content } from './stored-files.ts';
import { blankVideoTags } from './video-tags.ts';

type Measures = Pick<Content, 'durationS' | 'width' | 'height'>;

async function measure(input: Input): Promise<Measures> {
  if ((await input.getTracks()).length === 0) throw new Error('No index');
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new HttpError(422, 'unsupported_type', 'The file has sound but no picture');
  if (!(await track.getCodec())) {
    throw new HttpError(
      422,
      'unsupported_type',
      "The video's encoding is not supported. Use H.264",
    );
  }
  // The stated length proves nothing: recorders leave it out, and a file that is cut off keeps it.
  const seconds = await input.computeDuration();
  const statedSeconds = (await input.getDurationFromMetadata()) ?? seconds;
  if (!(seconds > 0) || statedSeconds > seconds + 1) throw new Error('Frames are missing');
  const { durationS } = orRefuse(checkVideoLength(seconds));
  return {
    durationS,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
}

/** Judges a video by its container, decoding no frame, and stores it. */
export async function storeVideo(files: FileStore, path: string, name: string): Promise<Measures> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    const measures = await measure(input).catch(refuseAsDamaged('video'));
    if ((await input.getFormat()) !== WEBM)
      await blankVideoTags(path).catch(refuseAsDamaged('video'));
    await files.keep(path, name);
    return measures;
  } finally {
    input.dispose();
  }
}
