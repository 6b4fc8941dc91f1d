import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { callerFor } from '../../dev/caller.ts';
import { worldForFile } from '../support/file-world.ts';
import { tapOf } from '../support/taps.ts';
import { unique } from '../support/world.ts';

const world = await worldForFile();
const examplesIn = (page: string) =>
  [...readFileSync(page, 'utf8').matchAll(/```sql\n(.*?)```/gs)].map(([, sql]) => sql);

test("the manual's SQL sets up an organization in which a person can clock in", async () => {
  await world.sql('delete from units; delete from facilities');
  const password = unique();
  let problems;
  for (const example of examplesIn('docs/provisioning.md'))
    problems = await world.sql(example.replace('<password>', password));

  expect(problems.map(({ name, problem }) => `${name} ${problem}`)).toEqual([
    'n.demir has no password, so cannot sign in',
    'n.demir has no supervisor above them, so cannot ask for leave',
  ]);

  await world.sql("select set_password('n.demir', $1)", [password]);
  for (const username of ['e.sahin', 'n.demir']) {
    const { accessToken } = await world.stranger.must('signIn', { username, password });
    await callerFor(world.url, accessToken).must(
      'recordAttendance',
      tapOf('in', { ssid: 'Plant-Staff' }),
    );
  }
  const [audit] = examplesIn('docs/attendance.md');
  expect(await world.sql(audit)).toEqual([
    { device_id: 'test-phone', people: ['e.sahin', 'n.demir'] },
  ]);
});
