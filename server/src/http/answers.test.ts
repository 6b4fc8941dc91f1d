import { hourMs } from '@sitehand/core';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../app/adapters/http.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { tell } from '../../../test/support/notices.ts';
import { holdPull, registered } from '../../../test/support/pulls.ts';

const world = await worldForFile();

test('a pull that was held for long gives the phone the time of its answer, not of its start', async () => {
  const person = await world.addPerson();
  const api = createApiClient(world.url);
  api.setToken(person.token);
  const { answer } = await holdPull(world.db, api, (await registered(person)).token);

  world.clock.advance(hourMs);
  await tell(world, person);
  await answer;

  expect(Math.abs(api.now() - world.clock.now().getTime())).toBeLessThan(5000);
});

test.each([
  ['an answer', '/me', 200],
  ['a refusal', '/products', 403],
  ['an unknown path', '/nowhere', 404],
])('%s may be neither cached nor sniffed, and is logged once', async (_, path, status) => {
  const response = await (await world.addPerson()).fetch(path);

  expect(response.status).toBe(status);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  const logged = world.logLines
    .map((line) => JSON.parse(line))
    .filter((line) => line.path === path);
  expect(logged).toMatchObject([{ method: 'GET', status }]);
});

test('a long answer is compressed, and a short one is not', async () => {
  const person = await world.addPerson();
  await tell(world, person, {}, 100);
  const encodingOf = async (limit: number) =>
    (await person.fetch(`/notifications?limit=${limit}`)).headers.get('content-encoding');

  expect([await encodingOf(100), await encodingOf(1)]).toEqual(['gzip', null]);
});
