import fc from 'fast-check';
import { confined, fitted, scaledAt } from '../../app/src/components/media/zoom';

const frame = { width: 390, height: 600 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const zooms = fc.record({ scale: between(1, 5), x: between(-2000, 2000), y: between(-2000, 2000) });

test('what lies under the fingers stays under them, however far they pinch', () => {
  const points = fc.record({ x: between(0, frame.width), y: between(0, frame.height) });
  fc.assert(
    fc.property(zooms, between(0.1, 20), points, (before, wanted, point) => {
      const after = scaledAt(before, wanted, point, frame);
      const under = (zoom, axis, side) => (point[axis] - frame[side] / 2 - zoom[axis]) / zoom.scale;
      expect(under(after, 'x', 'width')).toBeCloseTo(under(before, 'x', 'width'));
      expect(under(after, 'y', 'height')).toBeCloseTo(under(before, 'y', 'height'));
    }),
    { seed: 1 },
  );
});

test('a photo is dragged only as far as its edge, and stays centred where it fits', () => {
  const photo = fitted({ width: 2000, height: 1000 }, frame);
  expect(confined({ scale: 2, x: -900, y: 900 }, photo, frame)).toEqual({
    scale: 2,
    x: -195,
    y: 0,
  });
});
