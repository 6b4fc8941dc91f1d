import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { newId } from '../../fake-api/directory';
import { cell } from '../../support/shifts';
import { button, pass, press, shows, testPhone, type } from '../support/launch';

// Today is Tuesday 12 January 2027, at a facility three hours ahead of UTC.

const worker = { id: newId(), fullName: 'Bo Lind' };
const recordsOf = ({ id: userId }, ...times) =>
  times.map((time, turn) => ({
    userId,
    type: turn % 2 ? 'out' : 'in',
    at: Date.parse(`${time}+03:00`),
  }));

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}
beforeEach(() => setFontScale(1));

function managersPhone() {
  const phone = testPhone();
  const { directory } = phone.fake;
  Object.assign(directory.me, {
    roles: ['staff', 'supervisor'],
    managedUnits: [directory.me.unit],
  });
  directory.members = [worker];
  return phone;
}

test("T4: a new month's first week is copied and typed; a failed save and a way out both keep it", async () => {
  const { fake, start } = managersPhone();
  fake.shifts.type([24, 25, 26].map((day) => cell(worker, `2026-12-${day}`, '22:00-06:00')));
  await start();
  await press('Plan shifts');
  await press('Start the plan');
  await press('Previous week');
  await press('Previous week');

  await press('Copy previous week');
  await press('Everyone', 'radio');
  expect(button('Bo Lind, Thursday 31 December, Not set')).toBeDisabled();

  await press('Bo Lind, Sunday 3 January, Not set');
  await type('Start', '25');
  await press('Set shift');
  shows('Type a time such as 08:30');
  await type('Start', '530');
  shows('This overlaps the shift of 2 January');
  await type('Start', '8.30');
  await type('End', '16');
  shows('23 h 30 min');
  await press('Set shift');

  fake.failNext('saveShiftDays', 500);
  await press('Save');
  shows('Something went wrong on the server');
  await press('Back');
  await press('Keep editing');
  await press(/^Month:/);
  await press(/February 2027/, 'radio');
  await press('Keep editing');
  shows('3 changes not saved yet');

  await press('Save');
  shows('All changes saved');
  expect(fake.inputsOf('saveShiftDays')[1].days).toEqual([
    cell(worker, '2027-01-01', '22:00-06:00'),
    cell(worker, '2027-01-02', '22:00-06:00'),
    cell(worker, '2027-01-03', '08:30-16:00'),
  ]);
}, 60_000);

test("a save brings in a colleague's cells of its week, keeps the other weeks, and reads the month again only if it fails", async () => {
  const { fake, start } = managersPhone();
  fake.shifts.start('2027-01');
  fake.shifts.type(['05', '12', '14'].map((day) => cell(worker, `2027-01-${day}`, '08:00-16:00')));
  await start();
  await press('Plan shifts');
  await press('Bo Lind, Tuesday 12 January, 08:00–16:00');
  await press('Off', 'radio');
  await press('Set day off');
  fake.shifts.type([cell(worker, '2027-01-13', '22:00-06:00'), cell(worker, '2027-01-14', null)]);

  await press('Save');
  for (const day of [
    'Tuesday 12 January, Off',
    'Wednesday 13 January, 22:00–06:00',
    'Thursday 14 January, Not set',
  ])
    expect(button(`Bo Lind, ${day}`)).toBeOnTheScreen();
  await press('Previous week');
  await press('Bo Lind, Tuesday 5 January, 08:00–16:00');
  expect(fake.inputsOf('getShiftPlan')).toHaveLength(1);

  await press('Off', 'radio');
  await press('Set day off');
  fake.failNext('saveShiftDays', 'drop');
  await press('Save');
  await pass(10_000);
  expect(fake.inputsOf('getShiftPlan').length).toBeGreaterThan(1);
}, 60_000);

test('cells that a copy fills in just after Save was tapped stay unsaved, and are not lost', async () => {
  const { fake, start } = managersPhone();
  fake.shifts.start('2027-01');
  fake.shifts.type([
    cell(worker, '2027-01-06', '08:00-16:00'),
    cell(worker, '2027-01-12', '08:00-16:00'),
  ]);
  await start();
  await press('Plan shifts');
  await press(/^Bo Lind, Tuesday 12 January/);
  await press('Clear this day');
  await press('Copy previous week');
  fake.delayMs = 50;

  fireEvent.press(screen.getByRole('radio', { name: 'Everyone' }));
  await press('Save');
  shows('1 change not saved yet');
  await press('Save');

  shows('All changes saved');
  expect(fake.inputsOf('saveShiftDays').map(({ days }) => days)).toEqual([
    [cell(worker, '2027-01-12', null)],
    [cell(worker, '2027-01-13', '08:00-16:00')],
  ]);
}, 60_000);

test('unsaved cells outlast the midnight that ends the month', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:59:00+03:00'));
  const { fake, start } = managersPhone();
  await start();
  await press('Plan shifts');
  await press('Start the plan');
  await press('Bo Lind, Sunday 31 January, Not set');
  await type('Start', '8');
  await type('End', '16');

  await pass(60_000);
  await press('Set shift');
  await press('Save');

  expect(fake.inputsOf('saveShiftDays')).toMatchObject([
    { days: [cell(worker, '2027-01-31', '08:00-16:00')] },
  ]);
});

test('the review names each mismatch, takes a note, and counts what Finalize leaves unresolved', async () => {
  const { fake, start } = managersPhone();
  fake.shifts.start('2026-12');
  fake.shifts.start('2027-01');
  fake.shifts.type([1, 2, 3].map((day) => cell(worker, `2026-12-0${day}`, '08:00-16:00')));
  fake.shifts.records.push(
    ...recordsOf(
      worker,
      '2026-12-01T08:10:30',
      '2026-12-01T16:00',
      '2026-12-01T20:00',
      '2026-12-01T21:00',
      '2026-12-03T08:00',
    ),
  );
  fake.shifts.leave.push({ status: 'submitted' });
  await start();
  await press('Review plan');
  for (const text of ['Late 10 min 30 s', 'Extra work: 20:00–21:00', 'No record', 'No clock-out'])
    shows(text);

  await press(/Wed 2 Dec/);
  await type('Note', 'Wi-Fi was down');
  await press('Save note');
  shows('Wi-Fi was down');

  await press(/Select all/);
  await press('Transfer to plan');
  fake.failNext('transferShiftDays', 422);
  await press('Transfer 1 day');
  shows('Refused by a rule');
  await press('Dismiss');
  shows('1 day selected');

  await press('Finalize month');
  for (const text of ['1 Late', '1 Absent', 'Missing clock-outs', 'Leave requests still undecided'])
    shows(text);
  await press('Keep reviewing');

  await press(/Wed 2 Dec/);
  await press('Change this day in the plan');
  await press(/^Bo Lind, Wednesday 2 December/);
  await press('Off', 'radio');
  await press('Set day off');
  await press('Save');
  await press('Back');
  shows('No clock-out');
  expect(screen.queryByText('No record')).toBeNull();

  await press(/^Month:/);
  await press(/January 2027/, 'radio');
  shows('This month can be finalized from 1 February, 00:00.');
  expect(screen.queryByText('Finalize month')).toBeNull();
}, 60_000);

test('My shifts opens on a night that is still running, as a list when text is large, and offline', async () => {
  setFontScale(2);
  const phone = testPhone();
  const { shifts, directory } = phone.fake;
  shifts.type([
    cell(directory.me, '2027-01-11', '23:00-09:00'),
    cell(directory.me, '2027-01-13', 'leave'),
  ]);
  shifts.records.push(...recordsOf(directory.me, '2027-01-11T22:55'));
  await phone.start();
  await press('Shifts', 'tab');
  for (const text of [
    '1 shift · 10 h · 1 leave day',
    'Monday 11 January',
    '22:55',
    'Not yet',
    'Wed 13 Jan',
  ])
    shows(text);

  await phone.set({ network: 'offline' });
  await phone.launch();
  await press('Shifts', 'tab');
  await press('Tuesday 12 January, Not set', 'radio');
  shows('Today, Tuesday 12 January');
}, 60_000);
