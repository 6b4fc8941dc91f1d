import { act, screen } from '@testing-library/react-native';
import { fakePerson } from '../../fake-api/directory';
import { button, pass, press, settle, shows, testPhone, type } from '../support/launch';

const draftCard = () => screen.queryByRole('button', { name: /Draft, Saved on this phone/ });

async function addPhoto() {
  await press('Add a photo or video');
  await press(/^Choose photos/);
}

async function phoneWithDraft() {
  const phone = await testPhone().start();
  await press('Requests', 'tab');
  await press('New');
  await press(/^Maintenance/);
  await type('Location', 'Boiler room');
  await type('Description', 'Leaking valve. It drips. ');
  await addPhoto();
  return phone;
}

test('a draft and its files outlive a restart and a sign-out, hidden from the next person', async () => {
  const { fake, media, launch, signIn } = await phoneWithDraft();
  const owner = fake.directory.me;
  async function handTo(person) {
    await press('Home', 'tab');
    await press('Profile');
    await press('Sign out');
    await press('Yes, sign out');
    fake.directory.me = person;
    await signIn();
    await press('Requests', 'tab');
  }

  await launch();
  await handTo(fakePerson());
  shows('No requests yet');
  await handTo(owner);
  await press(/^Leaking valve, Maintenance, Draft/);

  // Two days have passed, and the server has dropped the upload.
  fake.media.uploads.clear();
  await press('Submit request');
  shows('Progress');
  expect(fake.requests.all).toMatchObject([
    { locationText: 'Boiler room', media: [{ kind: 'photo' }] },
  ]);
  expect(media.kept.size).toBe(0);
  await press('Back');
  expect(draftCard()).toBeNull();
});

test('only a failed file is sent again, on Retry or after an expired sign-in, and Submit waits for it', async () => {
  const { fake, signIn } = await phoneWithDraft();
  fake.failNext('uploadMedia', 'drop');
  await addPhoto();
  shows('1 photo didn’t upload');
  shows(/^No connection/);
  expect(button('Submit request')).toBeDisabled();
  await press('Retry');

  fake.directory.tokens.clear();
  await addPhoto();
  await signIn();
  fake.delayMs = 2000;
  await addPhoto();
  await press('Submit request');
  await press('Submit request');
  expect(fake.inputsOf('createRequest')).toEqual([]);
  await pass(5000);

  const [first, second, third, fourth] = fake.requests.all[0].media.map(({ id }) => ({ id }));
  expect(fake.inputsOf('uploadMedia')).toEqual([first, second, second, third, third, fourth]);
  expect(fake.inputsOf('createRequest')).toHaveLength(1);
});

test('after a lost answer, a draft that did arrive gives way to its request', async () => {
  const { fake, media } = await phoneWithDraft();
  fake.failNext('createRequest', 'drop');
  await press('Submit request');
  shows(/won’t make a second request/);
  await press('Back');

  expect(button(/^Leaking valve, Maintenance, Submitted/)).toBeOnTheScreen();
  expect([draftCard(), media.kept.size]).toEqual([null, 0]);
});

test('what is typed after a lost answer makes no second request, and stays until it is discarded', async () => {
  const { fake, media } = await phoneWithDraft();
  fake.failNext('createRequest', 'drop');
  await press('Submit request');
  await type('Description', 'Burst valve. It sprays now.');
  await press('Submit request');
  shows('This had already been sent');
  expect(fake.requests.all).toHaveLength(1);

  await press('Back');
  await press(/^Burst valve, Maintenance, Draft/);
  expect(media.kept.size).toBe(1);
  await press('Discard draft');
  await press('Discard');
  expect([draftCard(), media.kept.size]).toEqual([null, 0]);
});

test('the timeline is read every 10 s only while it is on screen, and at once on an alert', async () => {
  const phone = testPhone();
  const { requests, notifications, inputsOf } = phone.fake;
  const request = requests.add();
  await phone.start();
  await press('Requests', 'tab');
  await press(/^Door sticks/);

  requests.move(request, 'converted', requests.approvers[0]);
  await pass(10_000);
  shows('Converted to a work order');
  shows('Live');

  await phone.set({ inForeground: false });
  await pass(30_000);
  expect(inputsOf('getRequest')).toHaveLength(2);
  await phone.set({ inForeground: true });

  requests.move(request, 'done', requests.approvers[0], 'Hinge oiled');
  act(() => notifications.send({ kind: 'request', targetType: 'request', targetId: request.id }));
  await settle();
  shows('Robin Hale: “Hinge oiled”');
  expect(screen.queryByText('Live')).toBeNull();
});

test('a manager who rejects what another has just converted is told so', async () => {
  const phone = testPhone();
  const { requests, directory } = phone.fake;
  Object.assign(directory.me, { roles: ['supervisor'], managedUnits: [directory.me.unit] });
  const request = requests.add({ requester: fakePerson() });
  await phone.start();
  await press('Requests', 'tab');
  await press('Unit requests', 'radio');
  await press(/^Door sticks/);
  await press('Reject');
  await press('Reject request');
  shows('Reason is required');

  requests.move(request, 'converted', requests.approvers[0]);
  await type('Reason', 'Duplicate');
  await press('Reject request');
  shows('This request is already converted');
  expect(screen.queryByRole('button', { name: /^Reject/ })).toBeNull();
});

test('leave cannot be sent without an approver or dates, and an untouched form leaves no draft', async () => {
  const { fake } = await testPhone().start();
  const [approver] = fake.requests.approvers.splice(0);
  await press('Requests', 'tab');
  await press('New');
  await press(/^Leave/);
  shows('No approver found, contact IT');
  expect(button('Send for approval')).toBeDisabled();

  fake.requests.approvers.push(approver);
  await press('Retry');
  await press('Send for approval');
  shows('Choose the first day');
  shows('Reason is required');
  await press('Back');
  shows('No requests yet');
});
