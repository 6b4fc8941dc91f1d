import { screen } from '@testing-library/react-native';
import { button, pass, press, settle, shows, testPhone, type } from '../support/launch';

async function onDocument(changes = {}) {
  const phone = testPhone();
  const document = phone.fake.approvals.add(changes);
  await phone.start();
  await press('Approvals');
  await press(new RegExp(`^${document.title}`));
  return { ...phone, document };
}

test('Home has no Approvals tile for someone who was never named on a document', async () => {
  await testPhone().start();
  expect(screen.queryByRole('button', { name: 'Approvals' })).toBeNull();
});

test('the countdown is right after a spell in the background, and each result has a next step', async () => {
  const { fake, set } = await onDocument();
  shows('PDF · 3 pages · 412 KB');
  await press('Sign');
  shows('120 s');

  await set({ inForeground: false });
  jest.setSystemTime(Date.now() + 44_400);
  await set({ inForeground: true });
  shows('75 s');

  fake.approvals.endAttempt('rejected', 'Cancelled on the phone');
  await pass(1000);
  await settle();
  shows(/^Nothing was signed/);

  await press('Sign again');
  await press('Hide and keep waiting');
  fake.approvals.endAttempt('signed');
  await pass(1000);
  await settle();
  await press('Done');
  expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
  shows('Signing cancelled');
});

test('offline, Sign fails at once and is not queued; a lost answer is found without signing twice', async () => {
  const { fake, set } = await onDocument();
  await set({ network: 'offline' });
  await press('Sign');
  shows('You are offline. Nothing was sent.');
  await set({ network: 'facility_wifi' });
  expect(fake.inputsOf('signDocument')).toEqual([]);

  fake.failNext('signDocument', 'drop');
  await press('Sign');

  shows('Confirm on your phone…');
  expect(fake.inputsOf('signDocument')).toHaveLength(1);

  await press('Hide and keep waiting');
  await press('Back');
  shows('1 waiting');
  fake.approvals.endAttempt('signed');
  await pass(2000);
  await settle();
  shows('Nothing waits for you');
});

test('a leave shows its facts as text, and Reject needs a reason and keeps it through a failure', async () => {
  const details = [{ label: 'Reason', value: 'Moving house' }];
  const { fake } = await onDocument({ kind: 'leave', title: '11–12 February', details });
  shows('Moving house');

  await press('Reject');
  await press('Reject leave');
  shows('Reason is required');
  await type('Reason', 'Two others are away');
  fake.failNext('rejectDocument', 500);
  await press('Reject leave');
  shows('Something went wrong on the server');
  await press('Reject leave');

  shows('Rejected by Alex Morgan');
  shows('Two others are away');
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('a PDF that could not be downloaded says why, and shows once the phone is online again', async () => {
  const phone = testPhone();
  phone.fake.approvals.add();
  phone.services.pdf.download
    .mockResolvedValueOnce({ status: 409 })
    .mockResolvedValueOnce({ status: 0 });
  await phone.start();
  await press('Approvals');
  await press(/^Boiler/);
  shows(/not the file that was submitted/);

  await phone.set({ network: 'offline' });
  await press('Load again');
  shows(/Check your connection/);
  await phone.set({ network: 'mobile' });

  expect(button('Open the PDF full screen')).toBeEnabled();
});
