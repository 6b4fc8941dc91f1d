import { categories } from '../../server/src/directory/tables.ts';
import type { World } from './world.ts';

/** A new unit with a supervisor and two workers, and a way to give it orders. */
export async function addCrew(world: World, unitValues = {}) {
  const unit = await world.addUnit(unitValues);
  const supervisor = await world.addSupervisor({ unitId: unit.id });
  const worker = await world.addPerson({ unitId: unit.id });
  const colleague = await world.addPerson({ unitId: unit.id, fullName: 'Kim Sato' });
  const category = await world.insert(categories, { name: 'Plumbing', assigneeMayClose: true });
  const draft = {
    title: 'Leaking tap',
    description: 'It drips all day.',
    categoryId: category.id,
    facilityId: world.facility.id,
    unitId: unit.id,
  };

  /** An order, taken through its steps as far as `status`. */
  async function addOrder(status = 'open', changes = {}) {
    let order = await supervisor.must('createOrder', { ...draft, ...changes });
    const { id } = order;
    const steps = [
      () => supervisor.must('assignOrder', { id, assigneeId: worker.id }),
      () => worker.must('startOrder', { id }),
      () => supervisor.must('closeOrder', { id, note: 'Washer replaced' }),
    ];
    for (const step of steps) if (order.status !== status) order = await step();
    return order;
  }

  return { unit, supervisor, worker, colleague, category, draft, addOrder };
}
