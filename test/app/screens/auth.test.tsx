import { contract } from '@sitehand/core';
import { screen } from '@testing-library/react-native';
import { fakePerson } from '../../fake-api/directory';
import { tapOf } from '../../support/taps';
import { pass, press, settle, testPhone, type } from '../support/launch';

const atHome = () => expect(screen.getByText('Your tools')).toBeOnTheScreen();

test('the fake API answers every route of the contract that gives JSON', () => {
  const names = Object.keys(contract).filter((name) => contract[name].answer !== 'file');
  expect(Object.keys(testPhone().fake.routes).sort()).toEqual(names.sort());
});

test('a wrong password, a lock and a network error each read differently', async () => {
  const phone = testPhone();
  await phone.launch();
  await press('Sign in');
  expect(screen.getByText('Username is required')).toBeOnTheScreen();

  await phone.signIn('not it');
  expect(screen.getByText('Invalid credentials')).toBeOnTheScreen();

  phone.fake.failNext('signIn', 423);
  await phone.signIn();
  expect(screen.getByText('Account locked, contact IT')).toBeOnTheScreen();

  phone.fake.reachable = false;
  await phone.signIn();
  expect(screen.getByText('Cannot reach the server')).toBeOnTheScreen();

  phone.fake.reachable = true;
  await phone.signIn();
  atHome();
});

test('I2: a keychain that cannot be read opens sign-in, and the next launch opens Home', async () => {
  const phone = await testPhone().start();
  const { vault } = phone.services;
  const working = { ...vault };
  vault.read = () => Promise.reject(new Error('Could not decrypt'));
  vault.write = (token) => Object.assign(vault, working).write(token);

  await phone.launch();
  await phone.signIn();
  await phone.launch();

  atHome();
});

test('a token that the keychain kept from one person never serves the next', async () => {
  const phone = await testPhone().start();
  phone.services.vault.write = phone.services.vault.clear = () =>
    Promise.reject(new Error('Locked'));
  phone.fake.failNext('signOut', 500);
  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  phone.fake.directory.me = fakePerson();
  await phone.signIn();

  await phone.launch();

  expect(screen.getByLabelText('Corporate username')).toBeOnTheScreen();
});

test('after an expired sign-in someone else starts at Home, with none of the first one’s data', async () => {
  const phone = testPhone();
  const record = phone.fake.attendance.record(tapOf('in'));
  await phone.start();
  phone.fake.failNext('listAttendance', 401);
  await press(/^Attendance, /);

  phone.fake.directory.me = fakePerson({ fullName: 'Noor Aziz' });
  phone.fake.attendance.records.length = 0;
  await phone.signIn();

  expect(screen.getByText('Good morning, Noor')).toBeOnTheScreen();
  expect([...phone.memory.values()].join()).not.toContain(record.id);
});

test('offline, a restart shows the saved state; sign-out then leaves nothing; the token was never stored with it', async () => {
  const phone = testPhone();
  phone.fake.attendance.record(tapOf('in'));
  await phone.start();
  const [token] = phone.fake.directory.tokens;
  expect(
    [...phone.memory].filter(([, value]) => value.includes(token)).map(([key]) => key),
  ).toEqual(['keychain']);

  await phone.set({ network: 'offline' });
  await phone.launch();
  expect(screen.getByText('Showing what was saved at 07:56.')).toBeOnTheScreen();
  expect(screen.getByText('In 07:56')).toBeOnTheScreen();

  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  expect([...phone.memory.values()].join()).not.toContain(phone.fake.directory.me.id);
});

test('W4: Offline follows our own server alone, and clears by itself', async () => {
  const phone = await testPhone().start();
  expect(screen.queryByText('Offline')).toBeNull();

  phone.fake.reachable = false;
  await phone.launch();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  phone.fake.reachable = true;
  await pass(5000);
  await settle();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('Change password puts each fault beside its field', async () => {
  const phone = await testPhone().start();
  const next = crypto.randomUUID();
  await press('Profile');
  await press('Change password');
  await type('Current password', 'not it');
  await type('New password', 'short');
  await press('Save new password');
  expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();

  await type('New password', next);
  expect(screen.getByText('This differs from the new password')).toBeOnTheScreen();
  expect(phone.fake.inputsOf('changePassword')).toEqual([]);

  await type('Repeat new password', next);
  await press('Save new password');
  expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
});
