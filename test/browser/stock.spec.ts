import { addStore } from '../support/store.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

async function writeDelivery(phone: Phone, lines: [name: string, qty: string][]) {
  await phone.button('Delivery').click();
  await phone.button(/^Deliver to/).click();
  await phone.page.getByRole('radio', { name: 'Maintenance', exact: true }).click();
  for (const [index, [name, qty]] of lines.entries()) {
    await phone.field('Add a product by name or code').fill(name.slice(0, 4));
    await phone.button(new RegExp(`^${name}`)).click();
    await expect(phone.field(`Quantity, line ${index + 1}, ${name}`)).toBeFocused();
    await phone.page.keyboard.type(qty);
  }
}

async function post(phone: Phone) {
  await phone.button('Post slip').click();
  await phone.button('Post').click();
}

test('check 10: delivering 3 of 12 raises one banner on another keeper’s phone, which opens the product', async ({
  world,
  open,
}) => {
  const store = await addStore(world);
  const filter = await store.addProduct({ onHand: '12' });
  const [phone, other] = await Promise.all([
    open({ as: store.keeper }),
    open({ as: store.colleague, colorScheme: 'light' }),
  ]);
  const alert = 'HEPA filter H14 is down to 9 pcs in Main Store. The critical level is 10.';
  await phone.button('Warehouse').click();
  await other.button('Warehouse').click();
  await expect(other.button('Critical stock, 0 products')).toBeVisible();

  await writeDelivery(phone, [['HEPA filter H14', '3']]);
  await post(phone);

  await expect(other.button('Critical stock, 1 product')).toBeVisible();
  await other.text(alert).click();
  await expect(other.text('Balance 9')).toBeVisible();
  await expect(phone.text('Posted as DL-0001')).toBeVisible();
  await Promise.all([phone, other].map(expectSoundScreen));

  await phone.button('Done').click();
  await expectSoundScreen(phone);
  await writeDelivery(phone, [['HEPA filter H14', '1']]);
  await post(phone);
  await expect(phone.text('Balance 8, critical')).toBeVisible();
  await expect(other.text(/is down to/)).toHaveCount(0);
  expect((await store.alertsOf(filter)).map(({ body }) => body)).toEqual([alert, alert]);
});

test('check 11: a delivery of 20 with 9 on hand is refused at its line, and posts once mended', async ({
  world,
  open,
}) => {
  const store = await addStore(world);
  const gloves = await store.addProduct({ name: 'Nitrile gloves', unit: 'box', onHand: '240' });
  const filter = await store.addProduct({ onHand: '9' });
  const phone = await open({ as: store.keeper, width: 320, height: 640, colorScheme: 'light' });
  await phone.button('Warehouse').click();
  await writeDelivery(phone, [
    ['Nitrile gloves', '12'],
    ['HEPA filter H14', '20'],
  ]);

  await post(phone);

  await expect(phone.text('Not posted: line 2, HEPA filter H14')).toBeInViewport();
  await expect(phone.text('20 pcs requested, 9 on hand.')).toBeVisible();
  await expect(phone.text('More than on hand. Enter 9 or fewer.')).toBeVisible();
  expect([await store.onHand(gloves), await store.onHand(filter)]).toEqual(['240', '9']);
  await expectSoundScreen(phone);

  await phone.field('Quantity, line 2, HEPA filter H14').fill('9');
  await post(phone);
  await phone.button('Done').click();
  await phone.button('Critical stock, 1 product').click();
  await expect(phone.text('0 pcs')).toBeVisible();
  await expectSoundScreen(phone);
  await phone.button('Back').click();
  await phone.button('Recent slips, See all').click();
  await expect(phone.button(/^Delivery/)).toHaveText(/DL-0001/);
  await expectSoundScreen(phone);
});

for (const locale of ['en-GB', 'tr-TR']) {
  test(`Q1: on a phone set to ${locale}, every kind of i, an exact code and a typing slip find their product first`, async ({
    world,
    open,
  }) => {
    const store = await addStore(world);
    const catalogue = {
      'EL-10': 'Işık sensörü',
      'EL-1': 'İzole bant',
      'EL-11': 'Adapter for EL-1',
      'EL-12': 'Isolator',
    };
    for (const [code, name] of Object.entries(catalogue)) await store.addProduct({ code, name });
    const phone = await open({ as: store.keeper, locale });
    await phone.button('Warehouse').click();
    await phone.button(/^Stock inquiry/).click();
    const first = phone.button(/EL-\d+$/).first();

    for (const [query, code] of [
      ['ışık', 'EL-10'],
      ['izole', 'EL-1'],
      ['IŞIK', 'EL-10'],
      ['İZOLE', 'EL-1'],
      ['isolater', 'EL-12'],
      ['el-1', 'EL-1'],
      ['EL10', 'EL-10'],
    ]) {
      await phone.field('Search by name or code').fill(query);
      await expect(first).toContainText(catalogue[code]);
    }
    await first.click();
    await expect(phone.text('Not stocked yet')).toBeVisible();
    await phone.button('Back').click();
    await expect(phone.field('Search by name or code')).toHaveValue('EL10');
    await expectSoundScreen(phone);
  });
}
