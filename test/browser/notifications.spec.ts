import { tell } from '../support/notices.ts';
import { addCrew } from '../support/work-orders.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

test('a banner shows over an open sheet, which keeps its own order and what was typed', async ({
  world,
  open,
}) => {
  const { worker, addOrder } = await addCrew(world);
  await addOrder('in_progress');
  const phone = await open({ as: worker });
  const { mouse } = phone.page;
  await phone.button('Notifications, 1 unread').click();
  await phone.button(/^Unread: New task for you/).click();
  await phone.button('Close').click();
  await phone.field('Closing note').fill('Washer replaced');

  await tell(world, worker, { title: 'To swipe away' });
  await phone.text('To swipe away').hover();
  await expect(phone.field('Closing note')).toBeFocused();
  await mouse.down();
  await mouse.move(190, 30, { steps: 5 });
  await mouse.up();
  // Sooner than it would leave by itself.
  await expect(phone.text('To swipe away')).toBeHidden({ timeout: 4000 });

  await addOrder('assigned', { title: 'Broken door' });
  await phone.button(/^New task for you\. .*Broken door/).click();
  await expect(phone.text('Broken door')).toBeVisible();
  await expect(phone.field('Closing note')).toBeHidden();
  await phone.button('Back').click();
  await expect(phone.field('Closing note')).toHaveValue('Washer replaced');
});

test('N1, N2, N3: a phone catches up, pages, restarts, changes channel and changes hands', async ({
  world,
  open,
}) => {
  const { worker, colleague, addOrder } = await addCrew(world);
  await tell(world, worker, { title: 'The oldest', read: true });
  await tell(world, worker, { title: 'Earlier', read: true }, 30);
  const phone = await open({ as: worker, colorScheme: 'light', width: 320 });
  await phone.button('Notifications').click();

  await phone.set({ network: 'offline' });
  for (const title of ['Tap', 'Door', 'Lamp', 'Lift']) await addOrder('assigned', { title });
  await phone.set({ network: 'mobile' });
  await phone.text('4 new notifications').click();
  await expect(phone.button(/^Unread/)).toHaveText([/Lift/, /Lamp/, /Door/, /Tap/]);
  await expectSoundScreen(phone);
  await phone.button('Mark all read').click();
  await expect(phone.button(/^Unread/)).toHaveCount(0);
  await phone.page.mouse.move(160, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.text('The oldest')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await phone.page.reload();
  await phone.tab('Home').waitFor();
  await phone.set({ inForeground: false, channel: 'polling' });
  await addOrder('assigned', { title: 'Boiler' });
  await expect(phone.button(/New task for you/)).toHaveText([/Boiler/]);
  await phone.button(/New task for you/).click();
  await expect(phone.button('Start')).toBeVisible();

  await phone.set({ channel: 'held' });
  await phone.button('Back').click();
  await phone.button('Profile').click();
  await phone.button('Sign out').click();
  await phone.button('Yes, sign out').click();
  await phone.signIn(colleague);
  await phone.button('Notifications').click();
  await expect(phone.text('No notifications yet')).toBeVisible();
  await addOrder('assigned');
  await tell(world, colleague, { title: 'For Kim' });
  await expect(phone.button(/^For Kim\./)).toBeVisible();
  await expect(phone.text('New task for you')).toHaveCount(0);
  await expectSoundScreen(phone);
});
