import { metresBetween } from '@sitehand/core';
import fc from 'fast-check';
import {
  fitCamera,
  fromView,
  pointsPerMetre,
  toView,
} from '../../../app/src/components/map/camera';
import { layGround } from '../../../app/src/components/map/ground';
import { fitScale, placeMarks } from '../../../app/src/components/map/marks';
import { toWorld, type XY } from '../../../app/src/components/map/projection';
import type { SiteMapProps } from '../../../app/src/services/site-map';
import { away, mapOf, site, size, tileIndex } from './fixtures';

fc.configureGlobal({ seed: 5, numRuns: 500 });

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const apart = (a: XY, b: XY) => Math.hypot(a.x - b.x, a.y - b.y);
const marksOf = (map: SiteMapProps) => placeMarks(map, fitCamera(map, size));

const anyScene = fc
  .record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constantFrom(179.9995, -179.9995)),
    radiusM: fc.integer({ min: 30, max: 3000 }),
    metres: fc.oneof(fc.nat(1000), fc.nat(10_000), fc.nat(500_000)),
    bearing: fc.nat(359),
    width: fc.constantFrom(320, 390, 768),
    height: fc.constantFrom(238, 371),
  })
  .map(({ metres, bearing, width, height, ...fence }) => {
    const position = away(metres, bearing, fence);
    const map = mapOf({ site: { ...site, ...fence }, position });
    const camera = fitCamera(map, { width, height });
    return { map, position, camera, marks: placeMarks(map, camera) };
  });

describe('the projection', () => {
  it('numbers tiles as XYZ maps do', () => {
    const { x, y } = toWorld({ lat: 51.5074, lng: -0.1278 });
    expect([x, y].map((share) => Math.floor(share * 2 ** 12))).toEqual([2046, 1362]);
  });

  it('finds a place again from its point in the view', () => {
    fc.assert(
      fc.property(anyScene, ({ camera, position }) => {
        const found = fromView(camera, toView(camera, position));
        expect(metresBetween(found, position)).toBeLessThan(0.01);
        expect(Math.abs(found.lng)).toBeLessThanOrEqual(180);
      }),
    );
  });

  it('stays finite for a fix at the pole', () => {
    const { fence, phone } = marksOf(mapOf({ position: { lat: 90, lng: 0, accuracyM: 5 } }));
    expect(apart(fence, phone!)).toBeLessThan(size.height);
  });
});

describe('the camera', () => {
  it('centres the site in what is not covered', () => {
    const { fence } = marksOf(mapOf());
    expect(fence.x).toBeCloseTo(195);
    expect(fence.y - fence.radius).toBeCloseTo(128);
    expect(fence.y + fence.radius).toBeCloseTo(315);
  });

  it('holds still while the phone moves inside the fence', () => {
    expect(fitCamera(mapOf({ position: away(149) }), size)).toEqual(fitCamera(mapOf(), size));
  });

  it('ignores a far phone when the focus is the site', () => {
    const map = mapOf({ focus: 'site', position: away(5000) });
    expect(fitCamera(map, size)).toEqual(fitCamera(mapOf(), size));
  });

  it('keeps the fence, its label and the phone in sight, anywhere on earth', () => {
    fc.assert(
      fc.property(anyScene, ({ map, camera, marks: { fence, phone, siteLabel } }) => {
        const discs = [fence, { ...phone!, radius: 14 }, { ...siteLabel!, radius: 14 }];
        for (const { x, y, radius } of discs) {
          expect(x - radius).toBeGreaterThan(0);
          expect(x + radius).toBeLessThan(camera.width);
          expect(y - radius).toBeGreaterThan(map.covered.top);
          expect(y + radius).toBeLessThan(camera.height - map.covered.bottom);
        }
      }),
    );
  });

  it('goes the short way across the antimeridian', () => {
    const island = { ...site, lat: -16.8, lng: 179.999 };
    const { fence, phone } = marksOf(mapOf({ site: island, position: away(450, 90, island) }));
    expect((phone!.x - fence.x) / fence.radius).toBeCloseTo(3);
  });
});

describe('the marks', () => {
  it('draw the phone on the side of the fence where the rule puts it', () => {
    fc.assert(
      fc.property(anyScene, ({ map, position, marks: { fence, phone, gap } }) => {
        const outside = metresBetween(map.site, position) > map.site.radiusM;
        const beyondFence = apart(fence, phone!) - fence.radius;
        expect(phone!.side).toBe(outside ? 'outside' : 'inside');
        expect(outside ? beyondFence : -beyondFence).toBeGreaterThan(-0.1);
        expect(gap !== null).toBe(outside);
      }),
    );
  });

  it('never show a distance that reads as inside', () => {
    expect(marksOf(mapOf({ position: away(150.2) })).gap?.metres).toBe(151);
  });

  it('leave out the distance where it would hide a marker', () => {
    const map = mapOf({ position: away(500, 180) });
    const { gap } = placeMarks(map, fitCamera(map, { width: 320, height: 238 }));
    expect(gap).toMatchObject({ label: null });
  });

  it('size the halo by the accuracy', () => {
    const { fence, phone } = marksOf(mapOf({ position: { ...away(10), accuracyM: 75 } }));
    expect(phone!.radius / fence.radius).toBeCloseTo(0.5);
  });

  it('move the label out of the way of a phone to the north', () => {
    const { fence, siteLabel } = marksOf(mapOf({ position: away(200, 0) }));
    expect(siteLabel!.y).toBeCloseTo(fence.y + fence.radius);
  });

  it('point from a centred phone to a site that is out of view', () => {
    const map = mapOf({ focus: 'position', position: away(40_000, 90) });
    const { phone, gap, siteLabel } = marksOf(map);
    expect(apart(phone!, { x: 195, y: 221.5 })).toBeCloseTo(0);
    expect(gap!.from.x).toBeCloseTo(0);
    expect(gap!.label!.x).toBeCloseTo(97.5);
    expect(siteLabel).toBeNull();
  });

  it('come with a scale of a round length that fits', () => {
    fc.assert(
      fc.property(anyScene, between(40, 100), ({ map, camera }, room) => {
        const { metres, width } = fitScale(pointsPerMetre(camera, map.site), room);
        expect(String(metres)).toMatch(/^[125]0*$/);
        expect(width).toBeLessThan(room + 0.01);
        expect(width).toBeGreaterThan(room / 3);
      }),
    );
  });
});

describe('the ground', () => {
  it.each([1, 2, 2.625, 3])('is crisp and has no seams on a %dx screen', (ratio) => {
    const { tiles, whole } = layGround(fitCamera(mapOf(), size), tileIndex, ratio);
    const frames = tiles.map(({ frame }) => frame);
    const meets = (edge: number, side: 'left' | 'top') =>
      frames.some((frame) => Math.abs(frame[side] - edge) < 1e-9);

    expect(whole).toBe(true);
    expect(Math.max(frames[0]!.left, frames[0]!.top)).toBeLessThanOrEqual(0);
    for (const { left, top, width, height } of frames) {
      expect(width * ratio).toBeLessThanOrEqual(513);
      expect(left + width >= size.width || meets(left + width, 'left')).toBe(true);
      expect(top + height >= size.height || meets(top + height, 'top')).toBe(true);
    }
  });

  it('takes only the tiles that are bundled, from both sides of the antimeridian', () => {
    const map = mapOf({ site: { ...site, lat: 0, lng: 180 } });
    const index = {
      credit: '',
      rows: {
        '16/32768': [
          [0, 0],
          [65535, 65535],
        ],
      },
    };
    const { tiles, whole } = layGround(fitCamera(map, size), index, 1);
    expect(tiles.map(({ path }) => path)).toEqual(['16/65535/32768.png', '16/0/32768.png']);
    expect(whole).toBe(false);
  });
});
