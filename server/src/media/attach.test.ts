import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { demoFile } from '../../../dev/demo/media.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { plainPicture } from '../../../test/support/media-files.ts';
import { attachMedia, mediaOf } from './attach.ts';
import { removeUnattachedMedia } from './sweep.ts';

const world = await worldForFile();
const worker = await world.addPerson();
const photo = new Blob([await plainPicture(8, 8).jpeg().toBuffer()]);
const video = demoFile('dripping-pipe.mp4');
const hourMs = 3_600_000;

const upload = (files: Blob[], person = worker) =>
  Promise.all(files.map(async (file) => (await person.must('uploadMedia', {}, file)).id));

async function attach(ids: string[]) {
  const owner = { type: 'request', id: randomUUID() } as const;
  await world.db.transaction((tx) => attachMedia(tx, worker.id, owner, ids));
  return (await mediaOf(world.db, owner)).map(({ id }) => id);
}

test('a record lists its media once each, in the order given', async () => {
  const ids = await upload([photo, photo, photo, photo]);
  expect(await attach([...ids, ids[0]])).toEqual(ids);
});

test.each([
  ['Only 4 photos can be attached', [photo, photo, photo, photo, photo]],
  ['Attach photos or a video, not both', [photo, video]],
  ['Only 1 video can be attached', [video, video]],
])('%s, and the uploads stay free', async (message, files) => {
  const ids = await upload(files);
  await expect(attach(ids)).rejects.toMatchObject({ status: 422, message });
  expect(await attach([ids[0]])).toEqual([ids[0]]);
});

test("a missing upload, a colleague's and one already attached are all named as gone", async () => {
  const [free, used] = await upload([photo, photo]);
  await attach([used]);
  const mediaIds = [randomUUID(), ...(await upload([photo], await world.addPerson())), used];

  await expect(attach([free, ...mediaIds])).rejects.toMatchObject({
    code: 'media_gone',
    details: { mediaIds },
  });
});

test('of two records that attach the same uploads at once, one gets them all', async () => {
  const ids = await upload([photo, photo]);
  const results = await Promise.allSettled([attach(ids), attach(ids.toReversed())]);
  expect(
    results.map((result) => ('value' in result ? result.value.length : result.reason.code)).sort(),
  ).toEqual([2, 'media_gone']);
});

test('an unattached upload goes after two days, and can then be sent again under its id', async () => {
  const [attached, left] = await upload([photo, photo]);
  await attach([attached]);
  const statusOf = async (id: string) => (await worker.fetch(`/media/${id}`)).status;

  world.clock.advance(47 * hourMs);
  await removeUnattachedMedia(world.parts);
  expect(await statusOf(left)).toBe(200);

  world.clock.advance(2 * hourMs);
  await removeUnattachedMedia(world.parts);
  expect([await statusOf(attached), await statusOf(left)]).toEqual([200, 404]);
  const rows = await world.sql('select file_name as name from media');
  const onDisk = readdirSync(world.files.folder).map((name) => name.replace('-thumb', ''));
  expect(new Set(onDisk)).toEqual(new Set(['incoming', ...rows.map(({ name }) => name)]));

  expect((await worker.call('uploadMedia', { id: left }, photo)).status).toBe(201);
  expect(await attach([left])).toEqual([left]);
});
