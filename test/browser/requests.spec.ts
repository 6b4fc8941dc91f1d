import { demoFile } from '../../dev/demo/media.ts';
import { clipOf, paddedTo } from '../support/media-files.ts';
import { addCrew } from '../support/work-orders.ts';
import { expect, expectSoundScreen, test } from './support/fixtures.ts';
import { addMedia } from './support/media.ts';
import type { Phone } from './support/phone.ts';

async function begin(phone: Phone, type: RegExp) {
  await phone.tab('Requests').click();
  await phone.button('New').click();
  await phone.button(type).click();
}

async function describeLeak(phone: Phone) {
  await begin(phone, /^Maintenance/);
  await phone.field('Location').fill('Room 312');
  await phone.field('Description').fill('Leaking pipe. The trap drips.');
}

async function openUnitRequest(phone: Phone, title: RegExp) {
  await phone.tab('Requests').click();
  await phone.page.getByRole('radio', { name: 'Unit requests' }).click();
  await phone.button(title).click();
}

test('check 7: a 40 s video plays, and the timeline moves by itself, with or without the push channel', async ({
  world,
  open,
}) => {
  test.slow();
  const { colleague, supervisor, worker } = await addCrew(world);
  const phone = await open({ as: colleague });
  await describeLeak(phone);
  await addMedia(phone, 'video', 'Dripping pipe');
  await expect(phone.button('Remove video')).toBeVisible();
  await expectSoundScreen(phone);

  // The restart ends the pull that is being held, and the draft has to outlive it.
  await phone.page.route('**/push/pull', (route) => route.abort());
  await phone.page.reload();
  await phone.tab('Requests').click();
  await phone.button(/^Leaking pipe, Maintenance, Draft/).click();
  await phone.button('Submit request').click();
  await phone.button('Play video, 0:40').click();
  const player = phone.page.getByRole('dialog').locator('video');
  await expect
    .poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await phone.button('Close viewer').click();

  const manager = await open({ as: supervisor, colorScheme: 'light', width: 320 });
  await openUnitRequest(manager, /^Leaking pipe/);
  await manager.button('Review').click();
  await manager.button('Convert').click();
  await manager.button(/^Category/).click();
  await manager.page.getByRole('radio', { name: 'Plumbing' }).click();
  await expectSoundScreen(manager);
  await manager.button('Create work order').click();
  await expect(manager.button('Assign')).toBeVisible();
  await expect(manager.text('The trap drips.')).toBeVisible();
  await manager.button('Back').click();
  await expect(manager.button(/^WO-1001/)).toBeVisible();
  await expectSoundScreen(manager);

  await expect(phone.text('Converted to a work order')).toBeVisible();
  await expect(phone.text('Request converted')).toBeHidden();

  await phone.page.unroute('**/push/pull');
  await phone.page.reload();
  await phone.button(/^Request in review/).click();
  const [{ id }] = (await supervisor.must('listOrders', {})).items;
  await supervisor.must('closeOrder', { id, note: 'Trap replaced' });
  await expect(phone.text('Robin Hale: “Trap replaced”')).toBeVisible();
  await expect(phone.text('Request done')).toBeVisible();
  expect((await worker.must('listRequests', { scope: 'unit' })).items).toMatchObject([
    { status: 'done' },
  ]);
});

test('M2, O1: each refused or failed file names its cause and costs the draft nothing, and the rest reach the assignee', async ({
  world,
  open,
}) => {
  const { worker, supervisor, draft } = await addCrew(world);
  const phone = await open({ as: worker, colorScheme: 'light', width: 320, height: 640 });
  const [photo, clip] = [demoFile('bucket.jpg'), demoFile('dripping-pipe.mp4')];
  async function refuses(kind: 'photo' | 'video', files: Blob[], cause: RegExp) {
    await addMedia(phone, kind, files);
    await expect(phone.text(cause)).toBeInViewport();
  }
  await describeLeak(phone);

  await refuses('video', [await clipOf(75)], /^The video is 75 s long/);
  await refuses('video', [paddedTo(51, clip)], /^The video is 51 MB/);
  await refuses('photo', [paddedTo(6, photo)], /^The photo is 6 MB/);
  await refuses('photo', [new Blob()], /^The file is empty/);
  await refuses('photo', [photo.slice(0, 4000)], /^Photo 1: The photo is damaged or cut off/);
  await expect(phone.button('Retry')).toBeHidden();
  await phone.button('Remove photo 1').click();

  const { write, keep } = world.files;
  const full = () =>
    Promise.reject(Object.assign(new Error(), { code: 'ENOSPC', syscall: 'write' }));
  Object.assign(world.files, { write: full, keep: full });
  await refuses('photo', [photo], /^The server's disk is full/);
  await expectSoundScreen(phone);
  Object.assign(world.files, { write, keep });
  await phone.button('Retry').click();

  await phone.button('Add a photo or video').click();
  await phone.button(/^Choose a video/).click();
  await expect(phone.text('Attach photos or a video, not both')).toBeVisible();
  await refuses('photo', [photo, photo, photo, photo], /^Only 4 photos/);
  await phone.button('Remove photo 4').click();
  await phone.button('Submit request').click();
  await expect(phone.text('Progress')).toBeVisible();

  const [{ id }] = (await worker.must('listRequests', {})).items;
  const other = await addCrew(world);
  const { workOrderId } = await supervisor.must('convertRequest', {
    ...draft,
    id,
    unitId: other.unit.id,
  });
  const assignee = await open({ as: other.worker });
  await other.supervisor.must('assignOrder', { id: workOrderId, assigneeId: other.worker.id });
  await assignee.button(/^New task for you/).click();
  await expect(assignee.text('Leaking pipe. The trap drips.')).toBeVisible();
  await expect(assignee.button(/^Photo \d of 3$/).locator('img')).toHaveCount(3);
});

test("check 8, L2: leave shows its approver first, keeps its dates at 00:30, and comes back with the rejection's reason", async ({
  world,
  open,
}) => {
  world.clock.set('2026-09-01T21:30:00Z');
  const { worker, supervisor } = await addCrew(world, { name: 'Workshop' });
  const phone = await open({ as: worker, colorScheme: 'light' });
  await begin(phone, /^Leave/);
  await expect(phone.text('Robin Hale')).toBeVisible();
  await phone.button(/^Start date/).click();
  await phone.button('14 September 2026').click();
  await phone.button(/^End date/).click();
  await expectSoundScreen(phone);
  await phone.button('16 September 2026').click();
  await phone.field('Reason').fill('Moving house');
  await phone.button('Send for approval').click();
  await expect(phone.text('Waiting for Robin Hale')).toBeVisible();

  const approver = await open({ as: supervisor, width: 320 });
  await openUnitRequest(approver, /^14–16 September, 3 days/);
  await expect(approver.text('Moving house')).toBeVisible();
  await approver.button('Reject').click();
  await approver.field('Reason').fill('Inspection week');
  await approver.button('Reject request').click();

  await expect(phone.text('Rejected by Robin Hale')).toBeVisible();
  await expect(phone.text('Inspection week')).toBeVisible();
  await expect(phone.text('Unit supervisor, Workshop')).toBeVisible();
  await expectSoundScreen(approver);
  await approver.button('Back').click();
  await expect(approver.button(/^14–16 September, 3 days, Leave, Rejected/)).toBeVisible();
  await expectSoundScreen(approver);
});
