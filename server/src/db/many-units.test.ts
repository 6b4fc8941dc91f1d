import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addCrew } from '../../../test/support/work-orders.ts';
import { manyUnits } from './many-units.ts';

const world = await worldForFile();

test("a manager of many units pages through all of their orders and requests, and nobody else's", async () => {
  const director = await world.addSupervisor();
  const under = { parentId: world.unit.id };
  for (let count = 0; count < manyUnits; count++) await world.addUnit(under);
  const [first, second] = [await addCrew(world, under), await addCrew(world, under)];
  const elsewhere = await addCrew(world);
  const theirs = { orders: [], taps: [], requests: [] };

  for (const crew of [first, elsewhere, second, first, second, elsewhere, first, first]) {
    const title = crew === second ? 'Stuck door' : 'Leaking tap';
    const order = await crew.addOrder('open', { title });
    const request = await crew.worker.must('createRequest', {
      type: 'support',
      facilityId: world.facility.id,
      locationText: 'Ward 4',
      description: title,
    });
    if (crew === elsewhere) continue;
    theirs.orders.unshift(order.id);
    theirs.requests.unshift(request.id);
    if (crew === first) theirs.taps.unshift(order.id);
  }
  const day = new Date().toISOString().slice(0, 10);
  const leave = { type: 'leave', leaveStart: day, leaveEnd: day, description: 'Private' };
  theirs.requests.unshift((await first.supervisor.must('createRequest', leave)).id);
  await first.worker.must('createRequest', leave);

  async function everyId(name, input, cursor?) {
    const { items, nextCursor } = await director.must(name, { ...input, cursor, limit: 2 });
    const rest = nextCursor ? await everyId(name, input, nextCursor) : [];
    return [...items.map(({ id }) => id), ...rest];
  }
  expect({
    orders: await everyId('listOrders', {}),
    taps: await everyId('listOrders', { q: 'leak' }),
    requests: await everyId('listRequests', { scope: 'unit' }),
  }).toEqual(theirs);
});
