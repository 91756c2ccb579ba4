import { EQUIPMENT, MAX_PLATES_PER_SIDE, standardBar } from '@vpr/shared/weights';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeLoad, placePlates } from './sleeve';

const ROOM = 108;

test.each(['kg', 'lb'] as const)('any %s load fits its sleeve, heaviest innermost', (unit) => {
  const sides = fc.array(fc.constantFrom(...EQUIPMENT[unit].plates), {
    maxLength: MAX_PLATES_PER_SIDE,
    size: 'max',
  });
  fc.assert(
    fc.property(sides, (perSide) => {
      const { plates, end } = placePlates({ ...standardBar(unit), perSide }, ROOM);
      expect(plates.map(({ weight }) => weight)).toEqual(perSide.toSorted((a, b) => b - a));
      expect(end).toBeLessThan(ROOM + 1e-9);
      plates.slice(1).forEach(({ offset }, inner) => {
        expect(offset).toBeGreaterThan(plates[inner].offset + plates[inner].thickness);
      });
    }),
    { seed: 1 },
  );
});

test('plates take their competition colours', () => {
  const { plates } = placePlates({ ...standardBar('kg'), perSide: [25, 20, 15, 10] }, ROOM);
  expect(plates.map(({ color }) => color)).toEqual(['red', 'blue', 'yellow', 'green']);
});

test('a load can be spoken', () => {
  expect(describeLoad({ unit: 'kg', bar: 20, collars: 5, perSide: [25, 2.5, 25] })).toBe(
    '20 kg bar and 5 kg of collars, each side 2 of 25 kg, 1 of 2.5 kg',
  );
  expect(describeLoad({ ...standardBar('lb'), perSide: [] })).toBe('45 lb bar, no plates');
});
