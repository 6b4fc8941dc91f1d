import { tapOf } from '../support/taps.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

const dial = /^Attendance, /;

test('check 2: 500 m away on mobile data is refused with the distance, and nothing is sent', async ({
  world,
  open,
}) => {
  const phone = await open({
    as: await world.addPerson(),
    conditions: { place: 'away', network: 'mobile' },
    colorScheme: 'light',
  });
  const posts: string[] = [];
  phone.page.on(
    'request',
    (request) => request.postData()?.includes('"lat"') && posts.push(request.url()),
  );
  await phone.button(dial).click();
  await expect(phone.text('Mobile data')).toBeVisible();
  const before = await phone.text('Last 14 records').boundingBox();

  await phone.button('Clock in').click();

  await expect(phone.text('Nothing was recorded. Try again on site.')).toBeVisible();
  await expect(phone.text('Outside facility area (500 m)')).toBeVisible();
  expect(await phone.text('Last 14 records').boundingBox()).toEqual(before);
  expect(posts).toEqual([]);
  expect(await world.sql('select from attendance_records')).toHaveLength(0);
  await expectSoundScreen(phone);
});

test('check 3: on site and on the Wi-Fi, a tap writes a verified record and the button turns', async ({
  world,
  open,
}) => {
  world.clock.set('2027-01-12T04:56:00Z');
  const phone = await open({ as: await world.addPerson() });
  await phone.button('Attendance, not clocked in').click();
  await expect(phone.text('Ready to clock in')).toBeVisible();

  await phone.button('Clock in').dblclick({ delay: 300 });

  await expect(phone.text('Clocked in at 07:56')).toBeVisible();
  await expect(phone.text('Today · 64 m · Verified')).toBeVisible();
  await expect(phone.button('Clock out')).toBeEnabled();
  expect(await world.sql('select type, verified from attendance_records')).toEqual([
    { type: 'in', verified: true },
  ]);
  await expectSoundScreen(phone);
  await phone.button('Back').click();
  await expect(phone.button('Attendance, clocked in')).toHaveText('Out');
});

test('check 4: without location permission the button is disabled and settings are offered', async ({
  world,
  open,
}) => {
  const phone = await open({
    as: await world.addPerson(),
    conditions: { access: 'denied' },
    width: 320,
  });
  await phone.button(dial).click();

  await expect(phone.button('Open settings')).toBeVisible();
  await expect(phone.button('Clock in')).toBeDisabled();
  await expectSoundScreen(phone);

  await phone.button('Open settings').click();
  await phone.button('Turn on').click();
  await expect(phone.text('Ready to clock in')).toBeVisible();
  await expect(phone.button('Clock in')).toBeEnabled();
});

test('a night shift still reads Clock out after midnight, and a lost answer is looked up', async ({
  world,
  open,
}) => {
  world.clock.set('2027-03-10T18:55:00Z');
  const worker = await world.addPerson();
  await worker.must('recordAttendance', tapOf('in'));
  world.clock.set('2027-03-11T03:03:00Z');
  const phone = await open({ as: worker });
  await phone.button(dial).click();
  await expect(phone.text(/^In since yesterday 21:55/)).toBeVisible();

  await phone.page.route('**/api/attendance', async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await phone.button('Clock out').click();

  await expect(phone.text('Clocked out at 06:03')).toBeVisible();
  expect(await world.sql('select type from attendance_records order by seq')).toEqual([
    { type: 'in' },
    { type: 'out' },
  ]);
});
