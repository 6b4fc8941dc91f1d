import { readFileSync } from 'node:fs';

/** The pictures and the 40 s clip in the media folder, all drawn for this demo. */
export type DemoFileName =
  | 'bucket.jpg'
  | 'burnt-socket.jpg'
  | 'corridor-light.jpg'
  | 'dripping-pipe.mp4'
  | 'leaking-trap.jpg'
  | 'loose-joint.jpg';

export function demoFile(name: DemoFileName): Blob {
  return new Blob([readFileSync(new URL(`media/${name}`, import.meta.url))]);
}
