import { unique } from '../support/world.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

test('check 1: unknown credentials are refused and no data loads', async ({ open }) => {
  const phone = await open();
  const calls: string[] = [];
  phone.page.on('request', (request) => calls.push(new URL(request.url()).pathname));

  await phone.signIn({ username: unique(), password: unique() });

  await expect(phone.text('Invalid credentials')).toBeVisible();
  await expect(phone.tab('Home')).toHaveCount(0);
  expect(calls.filter((path) => path.startsWith('/api/'))).toEqual(['/api/auth/login']);
  await expectSoundScreen(phone);
});

test('after an expired sign-in the same person is back at their form, which then works', async ({
  world,
  open,
}) => {
  const person = await world.addPerson();
  const next = unique();
  const phone = await open({ as: person, colorScheme: 'light' });
  await phone.button('Profile').click();
  await phone.button('Change password').click();
  await phone.field('Current password').fill(person.password);
  await phone.field('New password').fill(next);
  await phone.field('Repeat new password').fill(next);

  world.clock.advance(31 * 24 * 60 * 60 * 1000);
  await phone.button('Save new password').click();
  await expect(phone.text('Your sign-in has ended')).toBeVisible();
  await expect(phone.field('New password')).toHaveCount(0);
  await phone.signIn(person);

  await expect(phone.field('New password')).toHaveValue(next);
  await phone.button('Save new password').click();
  await expect(phone.text('Password changed')).toBeVisible();
  await world.stranger.must('signIn', { username: person.username, password: next });

  await phone.page.reload();
  await expect(phone.tab('Home')).toBeVisible();
});
