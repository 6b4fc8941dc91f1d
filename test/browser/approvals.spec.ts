import { addSigner, sendDocument } from '../support/documents.ts';
import { createSigningWorld, type SigningWorld } from '../support/signing-world.ts';
import { test as base, expect, expectSoundScreen } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

const test = base.extend<{ world: SigningWorld }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async world({}, use) {
    const world = await createSigningWorld();
    await use(world);
    await world.end();
  },
});

const heading = ({ page }: Phone, name: string) => page.getByRole('heading', { name, exact: true });

/** Whether the last PDF page on screen has both paper and ink. */
const pdfIsDrawn = ({ page }: Phone) =>
  page
    .locator('canvas')
    .last()
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data[0] === 255 && data.includes(0);
    });

test('check 9: an unanswered Sign times out after 120 s and leaves the document pending', async ({
  world,
  open,
}) => {
  const signer = await addSigner(world, { phoneForSignature: '+999 555 010 4417' });
  const title = 'Çatı yalıtımı <B & C> "şartnamesi", with a title that needs several lines';
  const { id } = await sendDocument(await world.addSupervisor(), [signer], { title });
  const phone = await open({ as: signer, width: 320, height: 568 });
  await phone.button('Approvals').click();
  await expect(phone.text('1 waiting')).toBeVisible();
  await expectSoundScreen(phone);
  await phone.button(/^Çatı/).click();
  await expect(phone.button('Open the PDF full screen')).toBeVisible();
  await expectSoundScreen(phone);

  world.operator.answer = 'never';
  await phone.button('Sign').click();
  await expect(heading(phone, 'Confirm on your phone…')).toBeVisible();
  await expect(phone.text(/ending in 4417/)).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveAccessibleName(/^1[0-2]\d seconds left$/);
  await expectSoundScreen(phone);
  world.clock.advance(65_000);
  await expect(phone.page.getByRole('timer')).toHaveAccessibleName(/^[1-5]\d seconds left$/);
  world.clock.advance(55_000);

  await expect(heading(phone, 'Timed out')).toBeVisible();
  await expect(phone.text('The document is still pending.')).toBeVisible();
  expect(await signer.must('getDocument', { id })).toMatchObject({
    status: 'pending',
    signatures: [{ result: 'timeout' }],
  });

  world.operator.answer = 'signed';
  await phone.button('Sign again').click();
  await expect(heading(phone, 'Signed')).toBeVisible();
  await expectSoundScreen(phone);
  await phone.button('Done').click();
  await expect(phone.text('Signing timed out')).toBeVisible();
  await phone.button('Back').click();
  await expect(heading(phone, 'Nothing waits for you')).toBeVisible();
});

test('G2: the PDF shows after a sign-in that its download found expired; G1: a rejected document cannot be signed', async ({
  world,
  open,
}) => {
  const [first, second] = [await addSigner(world, { fullName: 'Işıl Öz' }), await addSigner(world)];
  const { id } = await sendDocument(await world.addSupervisor(), [first, second]);
  const phone = await open({ as: second, colorScheme: 'light' });
  await phone.page.route(
    '**/file',
    async (download) => {
      await world.sql('delete from sessions where user_id = $1', [second.id]);
      await download.continue();
    },
    { times: 1 },
  );
  await phone.button(/^Notifications/).click();
  await phone.button(/Document to sign/).click();

  // From here on no alert arrives, so the screen stays as it was read.
  await phone.page.route(/\/(push\/pull|notifications\?after)/, () => {});
  await phone.signIn(second);

  await phone.button('Open the PDF full screen').click();
  await expect(phone.page.locator('canvas')).toHaveCount(2);
  expect(await pdfIsDrawn(phone)).toBe(true);
  await expectSoundScreen(phone);
  await phone.button('Close the PDF').click();

  await first.must('rejectDocument', { id, reason: 'Wrong price' });
  await phone.button('Sign').click();

  await expect(phone.text('Rejected by Işıl Öz')).toBeVisible();
  await expect(phone.text('Wrong price')).toBeVisible();
  await expect(phone.button('Sign')).toBeHidden();
  expect(world.operator.orders).toEqual([]);
  await expectSoundScreen(phone);
});
