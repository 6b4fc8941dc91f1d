import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { fromOneTo, noticeFor, seqsOf, tell } from '../../../test/support/notices.ts';
import { notify } from './notify.ts';

const world = await worldForFile();
const commit = (notices) => world.db.transaction((tx) => notify(tx, notices, world.clock.now()));

describe('notify', () => {
  test('one event tells a person of a record once, in the order given, with the text as it is', async () => {
    const person = await world.addPerson();
    const first = noticeFor(person, { title: `O'Neil "); drop table users; -- \\ $1 çş 🔧` });
    await commit([first, { ...first, title: 'Again' }, noticeFor(person, { title: 'Other' })]);

    const { items } = await person.must('listNotifications', { after: 0 });
    expect(items).toMatchObject([
      { ...first, seq: 1 },
      { title: 'Other', seq: 2 },
    ]);
  });

  test('a rolled-back action sends nothing and leaves no gap', async () => {
    const person = await world.addPerson();
    const undone = world.db.transaction(async (tx) => {
      await notify(tx, [noticeFor(person, { title: 'Undone' })], world.clock.now());
      tx.rollback();
    });
    await expect(undone).rejects.toThrow('Rollback');
    await tell(world, person, { title: 'Done' });

    const { items } = await person.must('listNotifications', {});
    expect(items).toMatchObject([{ title: 'Done', seq: 1 }]);
  });

  test('events that name the same people in opposite orders neither deadlock nor skip a number', async () => {
    const people = await Promise.all([1, 2, 3, 4].map(() => world.addPerson()));
    await Promise.all(
      fromOneTo(60).map((turn) =>
        commit((turn % 2 ? people : people.toReversed()).map((person) => noticeFor(person))),
      ),
    );
    for (const person of people) {
      const { items } = await person.must('listNotifications', { after: 0, limit: 100 });
      expect(seqsOf(items)).toEqual(fromOneTo(60));
    }
  });
});

describe('the list', () => {
  test('pages newest first, unshaken by an arrival, and oldest first with `after`', async () => {
    const person = await world.addPerson();
    await tell(world, person, {}, 5);
    const page = async (input) => {
      const { items, nextCursor } = await person.must('listNotifications', { limit: 3, ...input });
      return [seqsOf(items), nextCursor];
    };

    expect(await page({})).toEqual([[5, 4, 3], '3']);
    await tell(world, person);
    expect(await page({ cursor: '3' })).toEqual([[2, 1], null]);
    expect(await page({ after: 1 })).toEqual([[2, 3, 4], '4']);
    expect(await page({ after: 1, cursor: '4' })).toEqual([[5, 6], null]);
  });

  test("is its owner's alone, to read and to mark", async () => {
    const [owner, other] = [await world.addPerson(), await world.addSupervisor()];
    await tell(world, owner);
    const { items } = await owner.must('listNotifications', {});

    expect(await other.must('listNotifications', {})).toMatchObject({ items: [], unread: 0 });
    await other.must('markNotificationsRead', { ids: [items[0].id] });
    await other.must('markNotificationsRead', { upToSeq: 9 });
    expect((await owner.must('listNotifications', {})).unread).toBe(1);
  });

  test('marks by id or up to a number, which spares what arrived meanwhile', async () => {
    const person = await world.addPerson();
    await tell(world, person, { read: true });
    await tell(world, person, {}, 3);
    const { items, unread } = await person.must('listNotifications', {});
    const mark = async (which) => (await person.must('markNotificationsRead', which)).unread;

    expect(unread).toBe(3);
    expect(await mark({ ids: [] })).toBe(3);
    expect(await mark({ ids: [items[1].id] })).toBe(2);
    await tell(world, person);
    expect(await mark({ upToSeq: items[0].seq })).toBe(1);
  });

  test.each([
    ['listNotifications', { after: -1 }, 400],
    ['listNotifications', { after: 2 ** 31 }, 422],
    ['listNotifications', { limit: 101 }, 422],
    ['markNotificationsRead', {}, 422],
    ['markNotificationsRead', { ids: [], upToSeq: 1 }, 422],
    ['markNotificationsRead', { ids: ['7'] }, 400],
    ['markNotificationsRead', { ids: fromOneTo(101).map(() => randomUUID()) }, 422],
    ['registerDeviceToken', { token: '', platform: 'ios' }, 422],
    ['registerDeviceToken', { token: 'a\0', platform: 'ios' }, 422],
    ['registerDeviceToken', { token: 'a'.repeat(201), platform: 'ios' }, 422],
    ['pullNotifications', { token: 'a' }, 400],
    ['pullNotifications', { token: 'a', after: 0, waitS: 26 }, 422],
    ['pullNotifications', { token: 'never registered', after: 0 }, 404],
  ])('bad input %#: %s is refused', async (name, input, status) => {
    const person = await world.addPerson();
    expect((await person.call(name, input)).status).toBe(status);
  });
});
