import type { CaptureService } from '../../../../app/src/services/media';
import { pickInDialog } from './gallery-dialog';

const compressionSteps = 10;

function secondsOf(src: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src });
    // A browser's own recordings state no length until their end has been sought.
    video.onloadedmetadata = () => (video.currentTime = Number.MAX_SAFE_INTEGER);
    video.onseeked = () => resolve(video.duration);
    video.onerror = () => reject(new Error(video.error?.message));
  });
}

export const browserCapture: CaptureService = {
  pick: async (request) => ({ uris: await pickInDialog(request) }),
  sizeOf: async (uri) => (await (await fetch(uri)).blob()).size,
  secondsOf,
  /** Takes a moment, as a phone would, and changes nothing. */
  async compressVideo(uri, { signal, onProgress }) {
    for (let step = 1; step <= compressionSteps; step++) {
      await new Promise<void>((resolve) => setTimeout(resolve, 80));
      signal.throwIfAborted();
      onProgress(step / compressionSteps);
    }
    return uri;
  },
  release: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  openSettings: () => Promise.resolve(),
};
