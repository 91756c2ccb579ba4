import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FITTED, panned, pictureHeightOf, stageHeightOf, zoomed } from './lens';

const between = (min, max) => fc.double({ min, max, noNaN: true });

it('keeps the stage covered by the picture, whatever the zooms and pans', () => {
  const moves = fc.array(fc.tuple(between(0.1, 10), between(-2, 2), between(-2, 2)));
  fc.assert(
    fc.property(moves, (steps) => {
      const lens = steps.reduce((held, [by, dx, dy]) => panned(zoomed(held, by), dx, dy), FITTED);
      return stageHeightOf(lens, 0) <= 1e-9 && stageHeightOf(lens, 1) >= 1 - 1e-9;
    }),
    { seed: 5 },
  );
});

it('zooms in on the point under the cursor', () => {
  const before = zoomed(FITTED, 2);
  const after = zoomed(before, 3, { x: 0, y: 0.3 });
  expect(pictureHeightOf(after, 0.8)).toBeCloseTo(pictureHeightOf(before, 0.8));
});
