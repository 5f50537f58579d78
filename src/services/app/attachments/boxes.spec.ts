import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, boxFrom, moved, resized } from './boxes.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: between(0, 1), y: between(0, 1) });
const drag = fc.record({ x: between(-2, 2), y: between(-2, 2) });
const ROUNDING = 1e-9;

test('a box stays on the picture and visible, however it is drawn, moved and resized', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(moved, resized), drag));
  await fc.assert(
    fc.property(point, drag, steps, (start, by, changes) => {
      for (const first of [boxFrom(start, by), boxAround(start)]) {
        const box = changes.reduce((last, [change, step]) => change(last, step), first);
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(box.x + box.width, box.y + box.height)).toBeLessThan(1 + ROUNDING);
        expect(Math.min(box.width, box.height)).toBeGreaterThan(0.01);
      }
    }),
  );
});

test('a drawn box covers both ends of the drag', async () => {
  await fc.assert(
    fc.property(point, point, (start, end) => {
      const box = boxFrom(start, { x: end.x - start.x, y: end.y - start.y });
      for (const { x, y } of [start, end]) {
        const margins = [x - box.x, y - box.y, box.x + box.width - x, box.y + box.height - y];
        expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING);
      }
    }),
  );
});
