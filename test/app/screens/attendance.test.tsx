import { fireEvent } from '@testing-library/react-native';
import { tapOf } from '../../support/taps';
import { button, pass, press, settle, shows, testPhone } from '../support/launch';

async function openAttendance(conditions = {}, arrange = (phone) => phone) {
  const phone = testPhone(conditions);
  arrange(phone);
  await phone.start();
  await press(/^Attendance, /);
  return {
    ...phone,
    sent: () => phone.fake.inputsOf('recordAttendance'),
    types: () => phone.fake.attendance.records.map(({ type }) => type),
  };
}

test('each refusal says what to do and sends nothing; A5: without the simulator the next tap is verified', async () => {
  const phone = await openAttendance();
  const refusals = [
    [{ place: 'poor_accuracy' }, 'Location not accurate enough (±240 m)', 'Move near a window.'],
    [{ place: 'on_site', network: 'mobile' }, 'Not on facility Wi-Fi', 'Join RGH-Staff.'],
    [{ network: 'offline' }, 'You are offline', 'Clocking needs a connection.'],
    [
      { place: 'no_fix', network: 'facility_wifi' },
      'Could not find your position',
      'Move near a window or step outside.',
    ],
    [
      { place: 'simulated' },
      'Mock location detected',
      'Stop the app that simulates your position.',
    ],
  ];
  for (const [conditions, title, advice] of refusals) {
    await phone.set(conditions);
    await press('Clock in');
    await pass(15_000);
    shows(title);
    shows(`Nothing was recorded. ${advice}`);
  }
  expect(phone.sent()).toEqual([]);

  await phone.set({ place: 'on_site' });
  shows('Nothing is recorded yet. Tap again.');
  await press('Clock in');
  expect(phone.types()).toEqual(['in']);
});

test('a server that is down is not blamed on a phone that has a network', async () => {
  const phone = await openAttendance();
  await phone.set({ inForeground: false });
  phone.fake.reachable = false;
  await phone.set({ inForeground: true });
  await pass(1000);
  shows('Cannot reach the server');
});

test('A1: with location switched off since the morning, Clock out gives the reason and resends nothing', async () => {
  const phone = await openAttendance();
  await press('Clock in');
  await pass(2000);
  // Switched off from the quick settings, of which the app hears nothing.
  phone.services.position.checkAccess = async () => 'switched_off';

  await press('Clock out');

  shows('Location is switched off');
  expect(phone.sent()).toHaveLength(1);
});

test('A3: three taps on a slow server, and one more as it answers, write one record', async () => {
  const phone = await openAttendance();
  phone.fake.delayMs = 5000;
  for (let taps = 0; taps < 3; taps++) await press('Clock in');
  await pass(4200);

  await press('Clock out');
  await pass(10_000);

  expect(phone.types()).toEqual(['in']);
  expect(button('Clock out')).toBeEnabled();
});

test('a tap waits for a better fix, and leaving the screen calls it off', async () => {
  const phone = await openAttendance({ place: 'poor_accuracy' });
  await press('Clock in');
  await pass(5000);
  await phone.set({ place: 'on_site' });
  expect(phone.sent()).toMatchObject([{ type: 'in', accuracyM: 28 }]);

  await phone.set({ place: 'poor_accuracy' });
  await pass(2000);
  await press('Clock out');
  await press('Back');
  await phone.set({ place: 'on_site' });
  expect(phone.types()).toEqual(['in']);
});

test('W1: a Wi-Fi name that cannot be read is not called the wrong Wi-Fi', async () => {
  const phone = await openAttendance({ network: 'unreadable' });
  await press('Clock in');
  shows('Wi-Fi name cannot be read');
  expect(button('Open settings')).toBeEnabled();
  expect(phone.sent()).toEqual([]);
});

test('W2: Home raises no prompt, and once location is allowed the name is read with no restart', async () => {
  const phone = await openAttendance({ access: 'not_asked' });
  expect(phone.ask).not.toHaveBeenCalled();
  await press('Allow location');
  await press('Clock in');
  expect(phone.fake.attendance.records).toMatchObject([{ ssid: 'RGH-Staff', verified: true }]);
});

test('W3: each tap reads the Wi-Fi afresh, though the system reported no change', async () => {
  const phone = await openAttendance();
  const readWifi = jest.spyOn(phone.services.network, 'readWifi');
  readWifi.mockResolvedValue({ kind: 'wifi', ssid: 'Cafe-Guest', bssid: null });
  await press('Clock in');
  shows('Not on facility Wi-Fi');
  expect(phone.sent()).toEqual([]);

  readWifi.mockRestore();
  await press('Clock in');
  expect(phone.types()).toEqual(['in']);
});

test('each way of withholding location is named, and checked again on return from Settings', async () => {
  const phone = await openAttendance();
  const titles = {
    blocked: 'Location access is off',
    approximate: 'Precise location is off',
    switched_off: 'Location is switched off',
  };
  for (const [access, title] of Object.entries(titles)) {
    await phone.set({ access });
    shows(title);
    expect(button('Clock in')).toBeDisabled();
    await press('Open settings');
    shows('Ready to clock in');
  }
});

test('after a lost answer no tap is offered until the first is accounted for, even over a restart', async () => {
  const phone = await openAttendance();
  phone.fake.failNext('recordAttendance', 'drop');
  phone.fake.reachable = false;
  await press('Clock in');
  expect(button('Clock in')).toBeDisabled();

  await phone.launch();
  await press(/^Attendance, /);
  shows('Waiting for the server');

  phone.fake.reachable = true;
  await pass(5000);
  await settle();
  shows('Clocked in at 07:56');
  expect(phone.sent()).toHaveLength(1);
});

test('a tap that timed out without arriving says so, and is never sent again', async () => {
  const phone = await openAttendance();
  phone.fake.failNext('recordAttendance', 'timeout');
  await press('Clock in');
  await pass(60_000);
  shows('That tap did not get through');
  expect(phone.sent()).toHaveLength(1);
  expect(button('Clock in')).toBeEnabled();
});

test('after a clock-in on another phone, this one says so and turns its button', async () => {
  const phone = await openAttendance();
  phone.fake.attendance.record(tapOf('in'));
  await press('Clock in');
  shows('You are already clocked in');
  expect(button('Clock out')).toBeOnTheScreen();
});

test('when the facility has moved, the phone reloads it and the next tap is verified', async () => {
  const phone = await openAttendance();
  phone.fake.directory.me.facility.lat += 0.0002;
  await press('Clock in');
  shows('Facility details have changed, try again');
  await press('Clock in');
  expect(phone.types()).toEqual(['in']);
});

test('a clock-out that ends a forgotten day invites the clock-in', async () => {
  await openAttendance({}, ({ fake }) =>
    fake.attendance.record(tapOf('in'), '2027-01-11T05:00:00.000Z'),
  );
  await press('Clock out');
  shows('Starting a shift now? Tap Clock in.');
});

test('position is watched only while Attendance is on screen', async () => {
  let watching = 0;
  const phone = await openAttendance({}, ({ services: { position } }) => {
    const { watch } = position;
    position.watch = (...listeners) => {
      const stop = watch(...listeners);
      watching++;
      return () => (watching--, stop());
    };
  });
  expect(watching).toBe(1);
  await phone.set({ inForeground: false });
  expect(watching).toBe(0);
  await phone.set({ inForeground: true });
  fireEvent.press(button('Back'));
  await settle();
  expect(watching).toBe(0);
});
