import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addCrew } from '../../../test/support/work-orders.ts';
import { categories } from '../directory/tables.ts';

const world = await worldForFile();

async function titlesOf(person, filter = {}) {
  const titles = [];
  let cursor;
  do {
    const page = await person.must('listOrders', { limit: 2, ...filter, cursor });
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

test('a list pages through one’s own and managed orders once each, and Home counts it', async () => {
  const above = await addCrew(world);
  const below = await addCrew(world, { parentId: above.unit.id });
  const lifts = await world.insert(categories, { name: 'Lifts', assigneeMayClose: false });
  const own = await above.addOrder('open', { title: 'A' });
  await above.supervisor.must('assignOrder', { id: own.id, assigneeId: above.supervisor.id });
  await below.addOrder('in_progress', { title: 'B' });
  await above.addOrder('closed', { title: 'C' });
  await below.addOrder('assigned', { title: 'D', categoryId: lifts.id });
  await below.addOrder('closed', { title: 'E', categoryId: lifts.id });
  await below.addOrder('open', { title: 'F' });
  const listOf = async (person, filter?) => (await titlesOf(person, filter)).join('');

  expect(await listOf(above.supervisor, { status: 'assigned' })).toBe('DA');
  expect(await listOf(above.supervisor, { status: 'closed' })).toBe('EC');
  expect(await listOf(above.supervisor, { status: 'closed', categoryId: lifts.id })).toBe('E');
  expect(await listOf(below.worker, { status: 'closed', q: 'drips' })).toBe('E');
  expect(await listOf(below.supervisor, { status: 'closed', q: 'drips' })).toBe('E');
  for (const [person, titles, next] of [
    [above.supervisor, 'FDBA', 'A'],
    [below.supervisor, 'FDB', undefined],
    [below.worker, 'DB', 'B'],
    [below.colleague, '', undefined],
  ]) {
    expect(await listOf(person)).toBe(titles);
    const { openOrders, upNext } = await person.must('getHome', {});
    expect([openOrders, upNext?.title]).toEqual([titles.length, next]);
  }
});

const crew = await addCrew(world);
const roof = await crew.addOrder('closed', { title: 'Çatı süzgeci tıkalı' });
await crew.addOrder('closed', { title: 'Cafe door', locationText: 'St. Mary’s wing, room 312' });

test.each([
  ['cati suzgeci', 'Çatı süzgeci tıkalı'],
  ['TIKALI  ÇAT', 'Çatı süzgeci tıkalı'],
  [roof.number.toLowerCase(), 'Çatı süzgeci tıkalı'],
  [roof.number.slice(3), 'Çatı süzgeci tıkalı'],
  ['café', 'Cafe door'],
  ["mary's 312", 'Cafe door'],
])('Q2: "%s" finds the closed order %s alone', async (q, title) => {
  expect(await titlesOf(crew.supervisor, { status: 'closed', q })).toEqual([title]);
});

test.each(['%', '_', "'", '\\', 'door | roof', '!roof', ':*', '🔧', '99999999999'])(
  'a search for %s is only text',
  async (q) => expect(await titlesOf(crew.supervisor, { status: 'closed', q })).toEqual([]),
);

test('the longest description is stored and found, also as one unbroken word', async () => {
  await crew.addOrder('open', { title: '🔧', description: '한'.repeat(5000) });
  expect(await titlesOf(crew.supervisor, { q: '한한' })).toEqual(['🔧']);
});

test('a search through long history gives every match once, newest first, for whoever asks', async () => {
  const above = await addCrew(world);
  const below = await addCrew(world, { parentId: above.unit.id });
  const rows = await world.sql(
    `insert into work_orders (title, description, words, category_id, facility_id, unit_id,
                              assignee_id, status, closing_note, created_at, updated_at)
     select n, '', concat('any', case when n % 7 = 0 then ' often' end, case when n % 211 = 0 then ' seldom' end)::tsvector,
            $1, $2, ($3::uuid[])[1 + sign(n % 5)], ($4::uuid[])[1 + sign(n % 5)], 'closed', 'Fixed', now(), now()
     from generate_series(1, 2500) as n
     returning title, words::text, unit_id`,
    [
      above.category.id,
      world.facility.id,
      [above.unit.id, below.unit.id],
      [above.supervisor.id, below.worker.id],
    ],
  );

  for (const person of [above.supervisor, below.supervisor, below.worker]) {
    const visible = rows.filter(
      (row) => person === above.supervisor || row.unit_id === below.unit.id,
    );
    for (const q of ['oft', 'seldom', 'often seldom', 'never']) {
      const expected = visible.filter((row) =>
        q.split(' ').every((word) => row.words.includes(word)),
      );
      expect(await titlesOf(person, { status: 'closed', q, limit: 100 })).toEqual(
        expected.map(({ title }) => title).reverse(),
      );
    }
  }
});
