import { screen } from '@testing-library/react-native';
import { fakePerson, newId } from '../../fake-api/directory';
import { button, pass, press, settle, shows, testPhone, type } from '../support/launch';

const kim = fakePerson({ fullName: 'Kim Sato' });
const robin = fakePerson({ fullName: 'Robin Hale' });
const plumbing = { id: newId(), name: 'Plumbing', assigneeMayClose: true };
const lifts = { id: newId(), name: 'Lifts', assigneeMayClose: false };
const assignedTo = (assignee) => ({ action: 'assigned', payload: { assignee } }) as const;
const closed = { action: 'closed', payload: { note: 'Washer replaced' } } as const;

function phoneOf(role: 'staff' | 'supervisor') {
  const phone = testPhone();
  const { directory, workOrders } = phone.fake;
  directory.categories.push(plumbing, lifts);
  directory.members.push(kim);
  directory.me.roles = [role];
  if (role === 'supervisor') directory.me.managedUnits = [directory.me.unit];
  async function openList() {
    await phone.start();
    await press('Work', 'tab');
  }
  return { ...phone, ...workOrders, openList };
}

const offered = () =>
  ['Assign', 'Direct to unit', 'Start', 'Close'].filter((name) => screen.queryByLabelText(name));
const listed = () =>
  screen
    .queryAllByLabelText(/, WO-\d+ · /)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

async function search(query: string) {
  await type('Search orders', query);
  // The pause in typing, and then the longer one before the server is asked.
  await pass(100);
  await pass(300);
  await settle();
}

test('Q2: the list is narrowed by words, category and status, and is still there offline', async () => {
  const phone = phoneOf('supervisor');
  phone.take(phone.add({ title: 'Café sink' }), closed);
  phone.add({ title: 'Çatı süzgeci tıkalı' });
  phone.add({ title: 'Cafe door', category: lifts, locationText: 'Room 1002' });
  await phone.openList();

  await search('cati suzgeci');
  expect(listed()).toEqual(['Çatı süzgeci tıkalı']);
  await search('1002');
  expect(listed()).toEqual(['Çatı süzgeci tıkalı', 'Cafe door']);
  await search('café');
  expect(listed()).toEqual(['Cafe door']);
  await press('Search closed orders too');
  expect(listed()).toEqual(['Cafe door', 'Café sink']);
  await press('Plumbing', 'radio');
  expect(listed()).toEqual(['Café sink']);
  await search('boiler');
  shows('No orders match');
  await press('Clear filters');
  expect(listed()).toHaveLength(2);

  await phone.set({ network: 'offline' });
  await phone.launch();
  await press('Work', 'tab');
  shows('Showing what was saved at 07:56.');
  await search('door');
  expect(listed()).toEqual(['Cafe door']);
});

test('an assignee is offered Start, and then Close only where the category allows it', async () => {
  const phone = phoneOf('staff');
  for (const order of [{ title: 'Slow doors', category: lifts }, {}]) {
    phone.take(phone.add(order, robin), assignedTo(phone.fake.directory.me), robin);
  }
  await phone.openList();
  expect(screen.queryByLabelText('New')).toBeNull();

  await press(/^Slow doors/);
  expect(offered()).toEqual(['Start']);
  await press('Start');
  expect(offered()).toEqual([]);
  shows('A supervisor closes Lifts orders');

  await press('Back');
  await press(/^Leaking tap/);
  phone.fake.failNext('startOrder', 500);
  await press('Start');
  shows('Something went wrong on the server');
  await press('Start');
  await press('Close');
  await type('Closing note', ' done ');
  await press('Close order');
  shows('The closing note needs at least 5 characters');

  await type('Closing note', 'Washer replaced');
  phone.fake.failNext('closeOrder', 'drop');
  await press('Close order');
  shows('Alex Morgan: “Washer replaced”');
  expect(screen.queryByText(/did not answer|has changed/)).toBeNull();
});

test('O2: an action from a screen that is out of date says what changed, and the screen reloads', async () => {
  const phone = phoneOf('supervisor');
  const order = phone.add();
  await phone.openList();
  await press(/^Leaking tap/);

  await press('Assign');
  await press(/Kim Sato/, 'radio');
  phone.take(order, assignedTo(robin), robin);
  await press('Assign to Kim Sato');
  shows('Meanwhile, Robin Hale assigned this order to Robin Hale');
  await press('Assign to Kim Sato');
  shows('Assigned to Kim Sato');

  phone.take(order, closed, robin);
  await press('Close');
  await type('Closing note', 'Another note');
  await press('Close order');
  shows('Meanwhile, Robin Hale closed this order');
  shows('Robin Hale: “Washer replaced”');
  expect(offered()).toEqual([]);
});

test('the form names what is missing, asks before it is left, and makes one order over a retry', async () => {
  const phone = phoneOf('supervisor');
  await phone.openList();
  await press('New');
  await type('Title', ' Broken window ');
  await press('Create order');
  shows('Description is required');
  shows('Choose a category');
  await press('Back');
  await press('Keep editing');

  await type('Description', 'The pane is cracked.');
  await press('Category: Choose');
  await press('Lifts', 'radio');
  phone.fake.failNext('createOrder', 'drop');
  await press('Create order');
  shows(/did not answer/);
  await press('Create order');

  expect(button('Assign')).toBeOnTheScreen();
  expect(phone.orders).toMatchObject([{ title: 'Broken window', categoryId: lifts.id }]);
});

test('what is typed after a lost answer stays in the form, which names the order that was made', async () => {
  const phone = phoneOf('supervisor');
  await phone.openList();
  await press('New');
  await type('Title', 'Broken window');
  await type('Description', 'The pane is cracked.');
  await press('Category: Choose');
  await press('Lifts', 'radio');
  phone.fake.failNext('createOrder', 'drop');
  await press('Create order');

  await type('Description', 'So is the next one.');
  await press('Create order');
  shows(`${phone.orders[0].number} was created before your last changes`);
  expect(phone.orders).toHaveLength(1);

  await press('Create order');
  shows('So is the next one.');
  expect(phone.orders).toHaveLength(2);
});
