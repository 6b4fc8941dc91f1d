import { addRecords, addTeam, cell } from '../support/shifts.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

test('check 12: a late night is transferred, the month is finalized, and further edits are refused', async ({
  world,
  open,
}) => {
  const { manager, worker, planFor } = await addTeam(world);
  const june = await planFor('2026-06', cell(worker, '2026-06-03', '22:00-06:00'));
  await addRecords(world, worker, '2026-06-03 22:24', '2026-06-04 06:05');
  world.clock.set('2026-07-02T09:00+03:00');

  // A second phone has an edit waiting while the first one finalizes.
  const planning = await open({ as: manager, colorScheme: 'light', width: 320, height: 640 });
  await planning.button('Plan shifts').click();
  await planning.button(/^Month:/).click();
  await planning.page.getByRole('radio', { name: 'Jun 2026' }).click();
  await planning.button('Alex Morgan, Friday 5 June, Not set').click();
  await planning.field('Start').fill('830');
  await planning.field('End').fill('16');
  await expect(planning.field('Start')).toHaveValue('08:30');
  await expectSoundScreen(planning);
  await planning.button('Set shift').click();
  await expect(planning.button('Alex Morgan, Friday 5 June, 08:30–16:00, not saved')).toBeVisible();
  await expectSoundScreen(planning);

  const phone = await open({ as: manager });
  await phone.button('Review plan').click();
  await expect(phone.text('Late 24 min')).toBeVisible();
  await phone.page.getByRole('checkbox', { name: 'Select Alex Morgan, Wednesday 3 June' }).click();
  await expectSoundScreen(phone);
  await phone.button('Transfer to plan').click();
  await expect(phone.text('7 h 41 min')).toBeVisible();
  await phone.button('Transfer 1 day').click();
  await phone.button('Show all days').click();
  await phone.button('Finalize month').click();
  await expectSoundScreen(phone);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Finalize month' }).click();

  await expect(phone.text('This month is finalized')).toBeVisible();
  await expect(phone.text('22:24–06:05')).toHaveCount(2);
  await expect(phone.text('Planned as 22:00–06:00, transferred by Robin Hale')).toBeVisible();

  await planning.button('Save').click();
  await expect(planning.text('This month is finalized and cannot be changed')).toBeVisible();
  await expect(
    planning.button('Alex Morgan, Wednesday 3 June, 22:24–06:05, Transferred'),
  ).toBeDisabled();
  await expect(planning.button('Alex Morgan, Friday 5 June, Not set')).toBeDisabled();
  expect(await june.payroll()).toMatchObject([
    { date: '2026-06-03', start: '22:24:00', end: '06:05:00' },
  ]);

  const own = await open({ as: worker });
  await own.tab('Shifts').click();
  await own.button('Previous month').click();
  await own.page.getByRole('radio', { name: 'Wednesday 3 June' }).click();
  await expect(own.text('22:24–06:05')).toBeVisible();
  await expectSoundScreen(own);
});
