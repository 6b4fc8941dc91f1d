import { tapOf } from '../../support/taps';
import { press, testPhone } from '../support/launch';

test('saving one read rewrites no other, and sign-out removes them all, also after a restart', async () => {
  const phone = testPhone();
  const { id } = phone.fake.attendance.record(tapOf('in'));
  await phone.start();
  const setItem = jest.spyOn(phone.services.storage, 'setItem');

  await press(/^Attendance, /);

  const written = setItem.mock.calls.map(([, value]) => value).join();
  expect(written).toContain(id);
  expect(written).not.toContain('lastRecord');

  await phone.launch();
  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  expect([...phone.memory.values()].join()).not.toContain(id);
});
