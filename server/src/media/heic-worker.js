// Plain JavaScript, so that Node runs it as it is, from the source and from the build.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const [image] = await decode.all({ buffer: workerData.bytes });
if (image.width * image.height > workerData.maxPixels) throw new Error('Too many pixels');
const pixels = await image.decode();
parentPort.postMessage(pixels, [pixels.data.buffer]);
