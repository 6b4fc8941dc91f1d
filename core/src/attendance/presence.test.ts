import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointFrom } from '../../../dev/geography.ts';
import { metresBetween } from './distance.ts';
import { judgePresence, judgeTap } from './presence.ts';

const site = {
  lat: 41.04,
  lng: 29,
  radiusM: 150,
  allowedSsids: ['Plant-Staff'],
  allowedBssids: [],
};
const reading = (metres: number, changes = {}) => ({
  ...pointFrom(site, metres),
  accuracyM: 10,
  ssid: 'Plant-Staff',
  ...changes,
});
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });

test('distance agrees with known figures, also across the antimeridian', () => {
  expect(
    metresBetween({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }) / 1000,
  ).toBeCloseTo(343.6, 1);
  expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(
    111.2,
    1,
  );
});

test('distance is symmetric and keeps the triangle inequality', () => {
  fc.assert(
    fc.property(anyPoint, anyPoint, anyPoint, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 3);
      expect(metresBetween(a, c)).toBeLessThanOrEqual(
        metresBetween(a, b) + metresBetween(b, c) + 1,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [reading(900, { mocked: true, fixAgeS: 99, ssid: null }), 'Mock location detected'],
  [reading(900, { fixAgeS: 30.1, ssid: null }), 'Location is out of date, try again'],
  [reading(20, { accuracyM: 100.1, ssid: null }), 'Location not accurate enough (±101 m)'],
  [reading(500, { accuracyM: 400 }), 'Location not accurate enough (±400 m)'],
  [reading(500, { accuracyM: 300 }), 'Outside facility area (500 m)'],
  [reading(150.2, { ssid: null }), 'Outside facility area (151 m)'],
  [reading(20, { ssid: null }), 'Not on facility Wi-Fi'],
  [reading(20, { ssid: 'plant-staff' }), 'Not on facility Wi-Fi'],
  [reading(20, { ssid: 'Plant-Staff ' }), 'Not on facility Wi-Fi'],
])('the first refusal that applies wins: %#', (given, message) => {
  expect(judgePresence(site, given)).toMatchObject({ ok: false, message });
});

test('a reading passes exactly when it is inside, accurate, fresh, real and on the Wi-Fi', () => {
  const tenths = (max: number) => fc.nat(max * 10).map((count) => count / 10);
  const readings = fc.record({
    metres: tenths(300).map((metres) => metres + 0.05),
    accuracyM: tenths(150),
    fixAgeS: tenths(40),
    mocked: fc.constantFrom(false, false, false, true),
    ssid: fc.constantFrom('Plant-Staff', 'Plant-Staff', 'Guest', null),
  });
  fc.assert(
    fc.property(readings, ({ metres, ...rest }) => {
      const present =
        metres <= 150 &&
        rest.accuracyM <= 100 &&
        rest.fixAgeS <= 30 &&
        !rest.mocked &&
        rest.ssid === 'Plant-Staff';
      expect(judgePresence(site, reading(metres, rest)).ok).toBe(present);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['a:1b:2c:3d:e:b0', true],
  ['0a:1b:2c:3d:0e:b0', true],
  ['a0:1b:2c:3d:e0:b0', false],
  [null, false],
])('where access points are listed, %s passes: %s', (bssid, ok) => {
  const listing = { ...site, allowedBssids: ['0A-1B-2C-3D-0E-B0'] };
  expect(judgePresence(listing, reading(20, { bssid })).ok).toBe(ok);
});

test.each([
  [{ distanceM: 20.9, verified: true }, undefined],
  [{ distanceM: 21.1 }, 'mismatch'],
  [{ verified: false }, 'mismatch'],
  [{ distanceM: 5, ssid: null }, 'wrong_wifi'],
])("the phone's claim %o gives %s", (claim, code) => {
  expect(judgeTap(site, reading(20, claim)).code).toBe(code);
});
