import { addCrew } from '../support/work-orders.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

const card = /^Leaking tap, WO-/;

test('check 5: an order made and assigned on one phone drops in on another, to be started and closed', async ({
  world,
  open,
}) => {
  const crew = await addCrew(world);
  const [supervisor, worker] = await Promise.all([
    open({ as: crew.supervisor, colorScheme: 'light', width: 320, height: 568 }),
    open({ as: crew.worker }),
  ]);
  await supervisor.tab('Work').click();
  await supervisor.button('New').click();
  await supervisor.field('Title').fill('Leaking tap');
  await supervisor.field('Description').fill('It drips all day.');
  await supervisor.button('Category: Choose').click();
  await supervisor.page.getByRole('dialog').getByRole('radio', { name: 'Plumbing' }).click();
  await expectSoundScreen(supervisor);
  await supervisor.button('Create order').click();

  await supervisor.button('Assign').click();
  await supervisor.page.getByRole('radio', { name: 'Alex Morgan' }).click();
  await expectSoundScreen(supervisor);
  await supervisor.button('Assign to Alex Morgan').click();

  await worker.text('New task for you').click();
  for (const phone of [supervisor, worker]) {
    await expect(phone.text('Assigned')).toBeVisible();
    await expect(phone.text('Assigned to Alex Morgan')).toBeVisible();
  }
  await expectSoundScreen(supervisor);

  await worker.button('Start').click();
  await worker.button('Close').click();
  await worker.field('Closing note').fill('Washer replaced');
  await worker.button('Close order').click();
  await expect(supervisor.text('Alex Morgan: “Washer replaced”')).toBeVisible();
  await expect(supervisor.button('Assign')).toBeHidden();
});

test('check 6: an order in progress, once directed, appears open and unassigned in the new unit’s list', async ({
  world,
  open,
}) => {
  const [from, to] = [await addCrew(world), await addCrew(world, { name: 'Grounds' })];
  await from.addOrder('in_progress');
  const [sender, receiver] = await Promise.all([
    open({ as: from.supervisor }),
    open({ as: to.supervisor, width: 320 }),
  ]);
  await receiver.tab('Work').click();
  await expect(receiver.text('No active orders')).toBeVisible();

  await sender.tab('Work').click();
  await sender.button(card).click();
  await sender.button('Direct to unit').click();
  await sender.page.getByRole('radio', { name: 'Grounds' }).click();
  await sender.button('Direct to Grounds').click();

  await expect(receiver.text('Work order for your unit')).toBeVisible();
  await expect(receiver.button(card)).toHaveAccessibleName(/, Open, Grounds, Unassigned$/);
  await expectSoundScreen(receiver);
  await expect(sender.text('Now with Grounds')).toBeVisible();
  await expect(sender.text('Directed to Grounds')).toBeVisible();
  await sender.button('Back').click();
  await expect(sender.text('No active orders')).toBeVisible();
});
