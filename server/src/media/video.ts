import { checkVideoLength } from '@sitehand/core';
import { FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';
import { HttpError, orRefuse } from '../http/errors.ts';
import { refuseAsDamaged } from './errors.ts';
import type { Content } from './stored-files.ts';

type Measures = Pick<Content, 'durationS' | 'width' | 'height'>;

async function measure(input: Input): Promise<Measures> {
  if ((await input.getTracks()).length === 0) throw new Error('No index');
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new HttpError(422, 'unsupported_type', 'The file has sound but no picture');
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

/** Reads the container's index. No frame is decoded. */
export function judgeVideo(path: string): Promise<Measures> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  return measure(input)
    .catch(refuseAsDamaged('video'))
    .finally(() => input.dispose());
}
