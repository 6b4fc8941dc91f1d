import { demoFile, type DemoFileName } from '../../dev/demo/media.ts';
import { categories } from '../../server/src/directory/tables.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';

test("an order's photos page and zoom, and its video plays and seeks (M1)", async ({
  world,
  open,
}) => {
  const [worker, supervisor] = [await world.addPerson(), await world.addSupervisor()];
  const category = await world.insert(categories, { name: 'Plumbing', assigneeMayClose: true });
  async function addOrder(title: string, names: DemoFileName[]) {
    const uploads = await Promise.all(
      names.map((name) => worker.must('uploadMedia', {}, demoFile(name))),
    );
    const { id } = await worker.must('createRequest', {
      type: 'maintenance',
      facilityId: world.facility.id,
      locationText: 'Room 312',
      description: 'The trap drips.',
      mediaIds: uploads.map((upload) => upload.id),
    });
    await supervisor.must('convertRequest', {
      id,
      title,
      categoryId: category.id,
      unitId: world.unit.id,
    });
  }
  await addOrder('With photos', ['leaking-trap.jpg', 'loose-joint.jpg', 'bucket.jpg']);
  await addOrder('With a video', ['dripping-pipe.mp4']);

  const phone = await open({ as: supervisor, width: 320, height: 640 });
  const { page } = phone;
  const viewer = page.getByRole('dialog');
  const shownBox = () => viewer.locator('img:not([aria-hidden=true] *)').boundingBox();
  const devtools = await page.context().newCDPSession(page);

  /** Moves each finger sideways, from its first place to its second. */
  async function slide(...fingers: [number, number][]) {
    for (let step = 0; step <= 10; step++) {
      await devtools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 320,
        })),
      });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  // The press begins on the spinner, and the picture takes its place before it ends.
  let letThrough;
  const pressed = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/api/media/*', (route) => pressed.then(() => route.continue()));
  await phone.tab('Work').click();
  await phone.text('With photos').click();
  const tile = phone.button('Photo 1 of 3');
  await tile.hover();
  await expect(tile).toHaveAttribute('aria-busy', 'true');
  await page.mouse.down();
  letThrough();
  await expect(tile).not.toHaveAttribute('aria-busy', 'true');
  await page.mouse.up();
  await expect.poll(shownBox).toMatchObject({ x: 0, width: 320 });
  await expectSoundScreen(phone);

  await slide([300, 20]);
  await expect(phone.text('Photo 2 of 3')).toBeVisible();
  await expect.poll(shownBox).toMatchObject({ x: 0, width: 320 });

  await slide([130, 20], [190, 300]);
  await expect.poll(async () => (await shownBox()).width).toBeGreaterThan(500);
  const zoomed = await shownBox();
  await slide([300, 20]);
  await expect.poll(async () => (await shownBox()).x).toBeLessThan(zoomed.x);
  await expect(phone.text('Photo 2 of 3')).toBeVisible();

  await viewer.getByRole('button', { name: 'Photo 3 of 3' }).click();
  await expect.poll(shownBox).toMatchObject({ x: 0, width: 320 });
  await phone.button('Close viewer').click();
  await phone.button('Back').click();

  await phone.text('With a video').click();
  await phone.button('Play video, 0:40').click();
  const video = viewer.locator('video');
  const secondsPlayed = () => video.evaluate((player: HTMLVideoElement) => player.currentTime);
  await expect.poll(secondsPlayed).toBeGreaterThan(0);
  await video.evaluate((player: HTMLVideoElement) => (player.currentTime = 35));
  await expect.poll(secondsPlayed).toBeGreaterThan(35);
});
