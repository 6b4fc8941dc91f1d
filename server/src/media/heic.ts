import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { maxPhotoMegapixels } from '@sitehand/core';

interface RgbaPixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

const giveUpAfterMs = 60_000;

/**
 * sharp has no HEIC decoder, and the WebAssembly one would hold the event loop for over a second.
 * It never gives memory back either, so each picture gets a thread that ends with it.
 */
export async function decodeHeic(bytes: Uint8Array): Promise<RgbaPixels> {
  const worker = new Worker(new URL('heic-worker.js', import.meta.url), {
    workerData: { bytes, maxPixels: maxPhotoMegapixels * 1e6 },
    execArgv: [],
    // The decoder prints its complaints, which do not belong in the log.
    stdout: true,
  });
  try {
    const [pixels] = (await once(worker, 'message', {
      signal: AbortSignal.timeout(giveUpAfterMs),
    })) as [RgbaPixels];
    return pixels;
  } finally {
    await worker.terminate();
  }
}
