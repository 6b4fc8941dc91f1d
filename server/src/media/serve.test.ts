import { expect, test } from 'vitest';
import { demoFile } from '../../../dev/demo/media.ts';
import { worldForFile } from '../../../test/support/file-world.ts';

const world = await worldForFile();
const worker = await world.addPerson();
const clip = demoFile('dripping-pipe.mp4');
const { url } = await worker.must('uploadMedia', {}, clip);

test.each([
  ['0-1', 0, 1],
  ['100000-', 100_000, clip.size - 1],
  ['-500', clip.size - 500, clip.size - 1],
])(
  'M1: bytes=%s of a 40 s video answers 206 with those bytes, uncompressed',
  async (range, first, last) => {
    const response = await worker.fetch(url, {
      headers: { range: `bytes=${range}`, 'accept-encoding': 'gzip' },
    });

    expect(response.status).toBe(206);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-length': String(last + 1 - first),
      'content-range': `bytes ${first}-${last}/${clip.size}`,
      'content-type': 'video/mp4',
    });
    const expected = Buffer.from(await clip.slice(first, last + 1).arrayBuffer());
    expect(expected.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  },
);

test('a range past the end answers 416 with the size', async () => {
  const { status, headers } = await worker.fetch(url, {
    headers: { range: `bytes=${clip.size}-` },
  });
  expect([status, headers.get('content-range')]).toEqual([416, `bytes */${clip.size}`]);
});

test('a video has no thumbnail', async () => {
  expect((await worker.fetch(`${url}?size=thumb`)).status).toBe(404);
});

test("an unattached upload is its uploader's alone", async () => {
  expect((await (await world.addSupervisor()).fetch(url)).status).toBe(404);
  expect((await world.stranger.fetch(url)).status).toBe(401);
});
