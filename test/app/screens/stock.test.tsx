import { screen } from '@testing-library/react-native';
import { newId } from '../../fake-api/directory';
import { pass, press, settle, shows, testPhone, type } from '../support/launch';

const oil = { id: newId(), code: 'LB-1', name: 'Gear oil', unit: 'L', criticalLevel: '10' };
const colleague = { id: newId(), fullName: 'Noor Aydin' };
const quantity = 'Quantity, line 1, Gear oil';

async function post() {
  await press('Post slip');
  await press('Post');
}

async function startDelivery(qty, { mark = '.' } = {}) {
  const phone = testPhone();
  phone.services.device.decimalMark = () => mark;
  phone.fake.directory.me.roles = ['staff', 'warehouse'];
  phone.fake.directory.products.push(oil);
  phone.fake.stock.onHand[oil.id] = '20';
  await phone.start();
  await press('Warehouse');
  await press('Delivery');
  await press(/^Deliver to/);
  await press(/Alex Morgan/, 'radio');
  await type('Add a product by name or code', 'oil');
  await settle();
  await press(/^Gear oil/);
  await type(quantity, qty);
  const { stock } = phone.fake;
  const slip = () => [...stock.slips.values()][0];
  return {
    ...phone,
    slip,
    outcome: () => ({ slips: stock.slips.size, onHand: stock.onHand[oil.id] }),
    colleagueSaves: (theirs) =>
      stock.save(slip().id, { ...slip(), lines: [{ productId: oil.id, qty: theirs }] }, colleague),
  };
}

test('S5: a phone with a decimal comma questions a thousands separator, reopens a draft as typed and posts 2,5', async () => {
  const phone = await startDelivery('1.250,5', { mark: ',' });
  await press('Post slip');
  shows('Leave out the thousands separator');
  expect(phone.outcome().slips).toBe(0);

  await type(quantity, '1,125');
  await press('Save draft');
  shows('Draft saved. Stock moves when you post it.');
  await press('Back');
  await press(/Draft$/);
  expect(screen.getByLabelText(quantity)).toHaveDisplayValue('1,125');

  await type(quantity, '2,5');
  await post();
  shows('Balance 17,5');
  expect(phone.outcome()).toEqual({ slips: 1, onHand: '17.5' });
});

test('offline, Post fails at once, keeps the form and queues nothing; the hub shows what it saved', async () => {
  const phone = await startDelivery('3');
  await phone.set({ network: 'offline' });
  await post();
  shows('You are offline. Nothing was sent.');
  expect(screen.getByLabelText(quantity)).toHaveDisplayValue('3');

  await press('Back');
  await press('Discard changes');
  shows('Offline');
  shows('Nothing is running low');
  await phone.set({ network: 'facility_wifi' });
  await pass(10_000);
  expect(phone.outcome()).toEqual({ slips: 0, onHand: '20' });
});

test('whichever answers are lost, stock moves once by the last quantity, and the screen finds that out', async () => {
  const phone = await startDelivery('3');
  phone.fake.failNext('createSlip', 'drop');
  await post();
  shows('Not posted');

  await type(quantity, '4');
  phone.fake.failNext('updateSlip', 'drop');
  await press('Save draft');
  shows('No answer from the server');

  await type(quantity, '5');
  phone.fake.failNext('postSlip', 500);
  await post();
  shows('Checking whether it was posted');
  expect(phone.outcome()).toEqual({ slips: 1, onHand: '20' });

  phone.fake.failNext('postSlip', 'drop');
  await post();
  await pass(3000);
  shows('Posted as DL-0001');
  expect(phone.outcome()).toEqual({ slips: 1, onHand: '15' });
});

test("a colleague's change is shown before anything is posted, and either version can go on", async () => {
  const phone = await startDelivery('3');
  await press('Save draft');
  phone.colleagueSaves('7');
  await post();
  shows('Noor Aydin changed this draft meanwhile');
  shows('7 L');
  await press('Use theirs');
  expect(screen.getByLabelText(quantity)).toHaveDisplayValue('7');

  phone.colleagueSaves('8');
  await post();
  await press('Keep mine');
  expect(phone.outcome().onHand).toBe('20');
  await post();
  expect(phone.outcome()).toEqual({ slips: 1, onHand: '13' });
});

test.each([
  ['3', 'Noor Aydin has already posted this slip', '17'],
  ['7', 'Noor Aydin posted another version of this slip', '13'],
])(
  'when a colleague has posted %s first, nothing moves again and the keeper is told',
  async (qty, told, onHand) => {
    const phone = await startDelivery('3');
    await press('Save draft');
    phone.fake.stock.post(phone.colleagueSaves(qty).id, colleague);
    await post();
    shows(told);
    shows('3 L');
    expect(phone.outcome()).toEqual({ slips: 1, onHand });
  },
);

test('a draft that a colleague deleted keeps its lines on screen, and can be saved and deleted anew', async () => {
  const phone = await startDelivery('3');
  await press('Save draft');
  phone.fake.stock.slips.clear();
  await post();
  shows('This draft was deleted meanwhile');
  await press('Save draft');
  expect(phone.slip().lines).toMatchObject([{ qty: '3' }]);

  await press('Delete draft');
  await press('Delete');
  shows('No slips yet');
  expect(phone.outcome()).toEqual({ slips: 0, onHand: '20' });
});

test('a delivery that said too much is corrected by a return to which it lends its person and products', async () => {
  const phone = await startDelivery('5');
  await post();
  await press('Start a return');
  await type(quantity, '2');
  await post();
  shows('Posted as RT-0001');
  shows('Alex Morgan, Maintenance');
  expect(phone.outcome()).toEqual({ slips: 2, onHand: '17' });
});

test('the catalogue is searched offline after a restart, and leaves the phone at sign-out', async () => {
  const phone = await startDelivery('3');
  await phone.set({ network: 'offline' });
  await phone.launch();
  await press('Warehouse');
  await press(/^Stock inquiry/);
  await type('Search by name or code', 'lb 1');
  await settle();
  shows('Gear oil');

  await press('Back');
  await press('Back');
  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  expect([...phone.memory.values()].join()).not.toContain('Gear oil');
});
