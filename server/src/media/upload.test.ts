import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import fc from 'fast-check';
import { MovOutputFormat, Mp4OutputFormat, WebMOutputFormat } from 'mediabunny';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { callerFor } from '../../../dev/caller.ts';
import { demoFile } from '../../../dev/demo/media.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { clipOf, heicPhoto, paddedTo, plainPicture } from '../../../test/support/media-files.ts';
import { startServerProcess } from '../../../test/support/server-process.ts';

const world = await worldForFile();
const worker = await world.addPerson();
const [photo, clip] = [demoFile('bucket.jpg'), demoFile('dripping-pipe.mp4')];
const indexLast = () => new Mp4OutputFormat({ fastStart: false });

const filesOnDisk = () => readdirSync(world.files.folder, { recursive: true }).sort();
const firstHalf = (file: Blob) => file.slice(0, Math.floor(file.size / 2));
const bytesAt = async (path: string) => Buffer.from(await (await worker.fetch(path)).arrayBuffer());
const pictureAt = async (path: string) => sharp(await bytesAt(path)).metadata();

test('a photo is turned upright, loses its EXIF and gets a thumbnail', async () => {
  const sideways = await plainPicture(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 2/1 35/1' } })
    .jpeg()
    .toBuffer();

  const { status, body } = await worker.call('uploadMedia', {}, new Blob([sideways]));

  expect(status).toBe(201);
  expect(body).toMatchObject({ kind: 'photo', width: 1280, height: 2560, ownerId: null });
  const [full, thumbnail] = [await pictureAt(body.url), await pictureAt(`${body.url}?size=thumb`)];
  expect(full).toMatchObject({ width: 1280, height: 2560, size: body.sizeBytes });
  expect(thumbnail).toMatchObject({ width: 320, height: 640 });
  expect([full.exif, thumbnail.exif]).toEqual([undefined, undefined]);
});

test.each(['png', 'webp'] as const)('a %s sent as a video is stored as a JPEG', async (format) => {
  const bytes = await plainPicture(20, 10).toFormat(format).toBuffer();
  const { url } = await worker.must(
    'uploadMedia',
    {},
    new File([bytes], '../ışık.mp4', { type: 'video/mp4' }),
  );
  expect(await pictureAt(url)).toMatchObject({ format: 'jpeg', width: 20 });
});

test('a HEIC becomes a JPEG without EXIF, in the built server too', async ({ onTestFinished }) => {
  const built = await startServerProcess(world);
  onTestFinished(async () => void (await built.stop()));

  const stored = await Promise.all(
    [worker, callerFor(built.url, worker.token)].map((at) =>
      at.must('uploadMedia', {}, heicPhoto()),
    ),
  );

  for (const { url } of stored) {
    const { format, width, height, exif } = await pictureAt(url);
    expect([format, width, height, exif]).toEqual(['jpeg', 1920, 2560, undefined]);
  }
});

test.each([
  ['MP4 with its index last', indexLast(), 'video/mp4'],
  ['fragmented MP4', new Mp4OutputFormat({ fastStart: 'fragmented' }), 'video/mp4'],
  ['MOV', new MovOutputFormat(), 'video/quicktime'],
  ['WebM that states no length', new WebMOutputFormat({ appendOnly: true }), 'video/webm'],
])('%s passes at 60.4 s and is refused at 75 s', async (_, format, contentType) => {
  const video = await worker.must('uploadMedia', {}, await clipOf(60.4, { format }));
  expect(video).toMatchObject({ kind: 'video', width: 960, height: 540 });
  expect((await worker.fetch(video.url, { method: 'HEAD' })).headers.get('content-type')).toBe(
    contentType,
  );

  expect(await worker.call('uploadMedia', {}, await clipOf(75, { format }))).toMatchObject({
    status: 422,
    body: {
      error: { message: expect.stringMatching(/^The video is 7\d s long. The limit is 60 s$/) },
    },
  });
});

test.each([
  ['an Android', new MovOutputFormat(), '©xyz'],
  [
    'an iPhone',
    new Mp4OutputFormat({ metadataFormat: 'mdta' }),
    'com.apple.quicktime.location.ISO6709',
  ],
])(
  'a video loses the position that %s wrote into it, and nothing else moves',
  async (_, format, key) => {
    const position = '+41.0431+029.0055/';
    const filmed = await clipOf(2, { format, tags: { raw: { [key]: position } } });
    const sent = Buffer.from(await filmed.arrayBuffer());

    const stored = await bytesAt((await worker.must('uploadMedia', {}, filmed)).url);

    expect([sent.includes(position), stored.includes(position)]).toEqual([true, false]);
    const frames = sent.indexOf('mdat');
    expect(stored.subarray(frames).equals(sent.subarray(frames))).toBe(true);
    expect(await worker.must('uploadMedia', {}, new Blob([stored]))).toMatchObject({
      durationS: 2,
    });
  },
);

test('a photo of exactly 5 MB and a video of exactly 50 MB pass', async () => {
  expect((await worker.call('uploadMedia', {}, paddedTo(5, photo))).status).toBe(201);
  expect(await worker.must('uploadMedia', {}, paddedTo(50, clip))).toMatchObject({ durationS: 40 });
});

test.each<[string, () => Blob | Promise<Blob>, number, string]>([
  ['a 51 MB video', () => paddedTo(51, clip), 413, 'The file is over 50 MB'],
  ['a 6 MB photo', () => paddedTo(6, photo), 413, 'The photo is 6 MB. The limit is 5 MB'],
  ['an empty file', () => new Blob([]), 422, 'The file is empty'],
  [
    'a PDF named as a photo',
    () => new File(['%PDF-1.7\n'], 'a.jpg', { type: 'image/jpeg' }),
    422,
    'not a photo',
  ],
  ['an SVG', () => new Blob(['<svg xmlns="http://www.w3.org/2000/svg"/>']), 422, 'not a photo'],
  ['a cut-off JPEG', () => firstHalf(photo), 422, 'The photo is damaged or cut off'],
  ['a cut-off HEIC', () => firstHalf(heicPhoto()), 422, 'The photo is damaged or cut off'],
  [
    'a video cut off after its index',
    () => firstHalf(clip),
    422,
    'The video is damaged or cut off',
  ],
  [
    'a video cut off before its index',
    async () => firstHalf(await clipOf(5, { format: indexLast() })),
    422,
    'The video is damaged or cut off',
  ],
  [
    'a small file of 64 megapixels',
    async () => new Blob([await plainPicture(8000, 8000).jpeg().toBuffer()]),
    422,
    'The photo has 64 megapixels. The limit is 52',
  ],
])('%s is refused by its cause and leaves no file', async (_, make, status, message) => {
  const before = filesOnDisk();
  expect(await worker.call('uploadMedia', {}, await make())).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(message) } },
  });
  expect(filesOnDisk()).toEqual(before);
});

test('a file that is spoilt or cut off anywhere is stored or refused, and never breaks the server', async () => {
  const originals = await Promise.all([
    ...[undefined, indexLast(), new WebMOutputFormat()].map(async (format) =>
      Buffer.from(await (await clipOf(1, { format })).arrayBuffer()),
    ),
    ...(['jpeg', 'png', 'webp'] as const).map((format) =>
      plainPicture(16, 16).toFormat(format).toBuffer(),
    ),
  ]);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(originals.length - 1),
      fc.nat(700),
      fc.option(fc.nat(255), { freq: 3 }),
      async (which, place, byte) => {
        const bytes = Buffer.from(originals[which]);
        const at = place % bytes.length;
        const spoilt = byte === null ? bytes.subarray(0, at) : bytes.fill(byte, at, at + 1);
        expect([201, 422]).toContain(
          (await worker.call('uploadMedia', {}, new Blob([spoilt]))).status,
        );
      },
    ),
    { seed: 4, numRuns: 80 },
  );
});

test('an upload that breaks off leaves no file', async () => {
  const before = filesOnDisk();
  const upload = request(`${world.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${worker.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => {});
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  upload.write(Buffer.from(await clip.arrayBuffer()));
  await expect.poll(filesOnDisk, { timeout: 30_000 }).not.toEqual(before);

  upload.destroy();

  await expect.poll(filesOnDisk, { timeout: 30_000 }).toEqual(before);
});

test('a disk that fills after the photo but before its thumbnail is named, and a retry works', async () => {
  const [id, before, write] = [randomUUID(), filesOnDisk(), world.files.write];
  vi.spyOn(world.files, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(
      Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' }),
    );

  expect(await worker.call('uploadMedia', { id }, photo)).toMatchObject({
    status: 503,
    body: { error: { message: "The server's disk is full, contact IT" } },
  });
  expect(filesOnDisk()).toEqual(before);
  expect((await worker.call('uploadMedia', { id }, photo)).status).toBe(201);
});

test("an upload sent three times at once is stored once, and its id is nobody else's", async () => {
  const [id, before] = [randomUUID(), filesOnDisk()];

  const replies = await Promise.all([1, 2, 3].map(() => worker.call('uploadMedia', { id }, clip)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await (await world.addPerson()).call('uploadMedia', { id }, clip)).status).toBe(409);
  expect(filesOnDisk()).toHaveLength(before.length + 1);
  expect(await bytesAt(replies[0].body.url)).toHaveLength(clip.size);
});
