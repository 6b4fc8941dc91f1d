import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { products, warehouses } from './tables.ts';

const world = await worldForFile();
const managedBy = async (person) =>
  (await person.must('getMe', {})).managedUnits.map(({ name }) => name);

test("a supervisor manages every unit below theirs, and a unit's supervisor is the nearest who can act", async () => {
  const top = await world.addUnit({ name: 'Estates' });
  const middle = await world.addUnit({ name: 'Plant', parentId: top.id });
  const bottom = await world.addUnit({ name: 'Boilers', parentId: middle.id });
  const director = await world.addSupervisor({ unitId: top.id });
  const foreman = await world.addSupervisor({ unitId: middle.id });
  const member = await world.addPerson({ unitId: bottom.id });
  await world.addPerson({ unitId: bottom.id, active: false });
  const members = () => director.must('listUnitMembers', { id: bottom.id });

  expect(await managedBy(director)).toEqual(['Boilers', 'Estates', 'Plant']);
  expect(await members()).toEqual({
    items: [{ id: member.id, fullName: member.fullName }],
    nextCursor: null,
    supervisor: { id: foreman.id, fullName: foreman.fullName },
  });

  await world.sql(`update users set roles = '{staff}' where id = $1`, [foreman.id]);
  expect(await managedBy(foreman)).toEqual([]);
  expect((await members()).supervisor.id).toBe(director.id);
});

test('a loop of units hangs nothing, and setup_problems names it with every other fault', async () => {
  const first = await world.addUnit({ name: 'x Loop' });
  const second = await world.addUnit({ name: 'x Round', parentId: first.id });
  await world.sql('update units set parent_id = $1 where id = $2', [second.id, first.id]);
  const looped = await world.addSupervisor({
    username: 'x signer',
    unitId: first.id,
    signerSerial: '1',
  });
  await world.addUnit({
    name: 'x Orphan',
    supervisorId: (await world.addPerson({ username: 'plain' })).id,
  });
  const annex = await world.addFacility({ name: 'x Annex', allowedSsids: [] });
  await world.insert(warehouses, { name: 'x Store', facilityId: annex.id });

  expect(await managedBy(looped)).toEqual(['x Loop', 'x Round']);
  const problems = await world.sql(
    `select name || ' ' || problem as text from setup_problems where name like 'x %'`,
  );
  expect(problems.map(({ text }) => text.split(/[,:]/)[0])).toEqual([
    'x Annex has no allowed SSID',
    'x Loop is above itself',
    'x Orphan has no active supervisor',
    'x Orphan is supervised by plain',
    'x Round is above itself',
    'x signer has no phone_for_signature',
    'x signer has no supervisor above them',
    'x Store has no keeper',
  ]);
});

test.each([
  [{ timeZone: 'Europe/Istambul' }, 'time_zone'],
  [{ timeZone: '+03' }, 'time_zone'],
  [{ timeZone: 'EST' }, 'time_zone'],
  [{ lat: 91 }, 'latitude'],
  [{ allowedBssids: ['0a:1b:2c'] }, 'bssids'],
])('a facility with %o is refused on insert', async (values, rule) => {
  await expect(world.addFacility(values)).rejects.toMatchObject({
    cause: { constraint: expect.stringContaining(rule) },
  });
});

test("a person's profile carries their facility's changes of clock", async () => {
  world.clock.set('2026-06-01T00:00:00Z');
  const berlin = await world.addFacility({ timeZone: 'Europe/Berlin' });
  const { facility } = await (await world.addPerson({ facilityId: berlin.id })).must('getMe', {});
  expect(facility.utcOffsets.filter(({ from }) => from.startsWith('2026'))).toEqual([
    { from: '2026-03-29T01:00:00.000Z', minutes: 120 },
    { from: '2026-10-25T01:00:00.000Z', minutes: 60 },
  ]);
});

test('a list is in alphabetical order across its pages', async () => {
  for (const name of ['Drill', 'çekiç', 'Bolt'])
    await world.insert(products, { name, code: name, unit: 'pcs', criticalLevel: '2.500' });
  const keeper = await world.addPerson({ roles: ['warehouse'] });

  const first = await keeper.must('listProducts', { limit: 2 });
  const rest = await keeper.must('listProducts', { limit: 2, cursor: first.nextCursor });

  expect(first.items).toMatchObject([{ name: 'Bolt', criticalLevel: '2.5' }, { name: 'çekiç' }]);
  expect(rest).toMatchObject({ items: [{ name: 'Drill' }], nextCursor: null });
});
