import { act, screen } from '@testing-library/react-native';
import { tapInTray } from '../../../dev/preview/stand-ins/system-alerts';
import { fakePerson, newId } from '../../fake-api/directory';
import { button, pass, press, settle, testPhone } from '../support/launch';

async function workersPhone(conditions = {}) {
  const phone = testPhone(conditions);
  const { directory, notifications, workOrders } = phone.fake;
  directory.categories.push({ id: newId(), name: 'Plumbing', assigneeMayClose: true });
  await phone.start();

  async function send(...changes) {
    act(() => notifications.send(...changes));
    await settle();
  }
  async function assign(description = 'It drips.') {
    const order = workOrders.add({ description, status: 'assigned', assigneeId: directory.me.id });
    await send({ targetId: order.id });
  }
  return { ...phone, send, assign, tray: () => phone.handset.get().tray };
}

const titled = (...titles: string[]) => titles.map((title) => ({ title }));
const shows = (text: string | RegExp) => !!screen.queryByText(text);

test('banners take turns for 6 s each; my own action raises none; a flood is one summary', async () => {
  const { send } = await workersPhone();
  await send({ title: 'Mine', read: true }, ...titled('First', 'Second'));
  expect(['Mine', 'First', 'Second'].map(shows)).toEqual([false, true, false]);
  expect(button('Notifications, 2 unread')).toBeOnTheScreen();

  await pass(6000);
  await settle();
  expect(['First', 'Second'].map(shows)).toEqual([false, true]);

  await send(...titled('Third', 'Fourth', 'Fifth'));
  await press(/^4 new notifications/);
  expect(['5 unread', 'Mine', '4 new notifications'].map(shows)).toEqual([true, true, false]);
});

test('with a screen reader a banner stays until it is dismissed', async () => {
  const { send, services } = await workersPhone();
  services.device.usesScreenReader = async () => true;
  await send({ title: 'First' });
  await pass(20_000);
  await settle();

  await press('Dismiss alert');
  expect(shows('First')).toBe(false);
});

test('while the app reopens, the screens that are gone take no more alerts', async () => {
  const { send, launch, services } = await workersPhone();
  services.device.vibrate = jest.fn();
  services.vault.read = () => new Promise(() => {});
  await launch();

  await send({ title: 'First' });
  expect(services.device.vibrate).not.toHaveBeenCalled();
});

test('a row opens its record and is then read; one that is no longer mine says so', async () => {
  const { assign, send, fake } = await workersPhone();
  await assign();
  await send(...titled('Task reassigned', 'Third', 'Fourth'));
  await press(/^4 new notifications/);

  await press(/^Unread: New task for you/);
  expect(shows('It drips.')).toBe(true);
  await press('Back');
  await press(/^Unread: Task reassigned/);
  expect(shows('No longer available')).toBe(true);
  await press('Back');
  expect(shows('2 unread')).toBe(true);

  fake.failNext('markNotificationsRead', 500);
  await press('Mark all read');
  expect(shows('Could not mark them read')).toBe(true);
  await press('Mark all read');
  expect([/unread/, 'Could not mark them read'].map(shows)).toEqual([false, false]);
});

test('with its screens gone the app still raises a system notification, whose tap starts it on the record', async () => {
  const { assign, set, tray, handset, launch, fake } = await workersPhone();
  await set({ inForeground: false });
  screen.unmount();
  await assign();
  expect(tray()).toMatchObject([{ title: 'New task for you' }]);

  tapInTray(handset, tray()[0]);
  await launch();

  expect(['It drips.', 'New task for you'].map(shows)).toEqual([true, false]);
  expect(fake.notifications.records).toMatchObject([{ read: true }]);
});

test.each([
  ['the same person is taken to the record', true],
  ['N3: anyone else finds nothing of theirs', false],
])(
  'a sign-in that ends in the background says so; after a tap and a sign-in, %s',
  async (_, same) => {
    const { assign, set, tray, handset, signIn, fake } = await workersPhone();
    await set({ inForeground: false });
    await assign('The older one.');
    await assign();
    act(fake.notifications.endSignIn);
    expect(tray()[0].title).toBe('Sign in to keep getting alerts');

    act(() => tapInTray(handset, tray()[1]));
    if (!same) fake.directory.me = fakePerson();
    await signIn();

    expect(shows('It drips.')).toBe(same);
    expect(tray().map(({ title }) => title)).toEqual(same ? ['New task for you'] : []);
  },
);

test.each([
  ['blocked', 'Off', 'Notifications are off'],
  ['battery_saving', 'May be late', 'Battery saving delays alerts'],
])('Profile says when alerts are %s, and follows the mending', async (alertReach, badge, title) => {
  await workersPhone({ alertReach });
  await press('Profile');
  expect(shows(badge)).toBe(true);
  await press(/^Alerts/);
  expect(shows(title)).toBe(true);

  await press('Open settings');
  expect(shows('Alerts are on')).toBe(true);
});
