import { demoPeople } from '../../dev/demo/people.ts';
import { seedDirectory } from '../../dev/demo/directory.ts';
import { seedDemo } from '../../dev/demo/seed.ts';
import { startBuiltPreview } from '../../dev/preview-host.ts';
import { unique } from '../support/world.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

/** Each of Home's tiles, and what its screen shows in the demo and in a new organization. */
const stops = [
  { tile: 'Attendance', demo: /· Verified$/, empty: 'No records yet' },
  { tile: 'Work orders', demo: /^WO-\d+/, empty: 'No active orders' },
  { tile: 'Requests', demo: 'Unit requests', empty: 'No requests yet' },
  { tile: 'My shifts', demo: /^\d+ shifts/, empty: 'No shifts planned' },
  { tile: 'Approvals', demo: /^Lift maintenance/, empty: 'Nothing waits for you' },
  { tile: 'Warehouse', demo: 'Posted', empty: 'No warehouse here yet' },
  { tile: 'Plan shifts', demo: 'Daniel Okafor', empty: 'Start the plan' },
  { tile: 'Review plan', demo: 'Mismatched days', empty: /^No plan for/ },
  { tile: /^Notifications/, demo: 'Mark all read', empty: 'No notifications yet' },
];

async function tour(phone: Phone, organization: 'demo' | 'empty') {
  await expect(phone.button(/^Open work orders/)).toBeVisible();
  await expectSoundScreen(phone);
  for (const stop of stops) {
    await test.step(String(stop.tile), async () => {
      await phone.button(stop.tile).click();
      await expect(phone.text(stop[organization]).first()).toBeVisible();
      await expectSoundScreen(phone);
      await phone.button('Back').or(phone.tab('Home')).click();
    });
  }
}

test('the demo fits the smallest phone on every main screen', async ({ world, open }) => {
  const as = { username: demoPeople.maya.username, password: unique() };
  await seedDemo(world.parts, as.password);
  await world.sql(`update units set name = name || ' Zentralsterilgutversorgungsabteilung'`);

  await tour(await open({ as, width: 320, height: 640 }), 'demo');
});

test('a new organization is told on every main screen why it is empty', async ({ world, open }) => {
  const as = await world.addSupervisor({ roles: ['staff', 'supervisor', 'warehouse', 'approver'] });

  await tour(await open({ as, width: 430, height: 932, colorScheme: 'light' }), 'empty');
});

test('the preview’s panel signs two people in, each on a phone of their own', async ({
  world,
  page,
}) => {
  const password = unique();
  await seedDirectory(world.db, password);
  const preview = await startBuiltPreview(world.url);
  const greeting = (phone: string) =>
    page
      .getByTitle(`The ${phone} phone`)
      .contentFrame()
      .getByRole('heading', { name: /^Good / });

  try {
    await page.goto(`${preview.url}?password=${password}`);
    await page.getByRole('button', { name: 'Daniel Okafor' }).click();
    await expect(greeting('first')).toContainText('Daniel');
    await page.getByRole('button', { name: 'Add a second phone' }).click();
    await page.getByRole('button', { name: 'Maya Lindqvist' }).click();

    await expect(greeting('second')).toContainText('Maya');
    await expect(greeting('first')).toContainText('Daniel');
    expect(await page.pageErrors()).toEqual([]);
  } finally {
    await page.close();
    await preview.close();
  }
});
