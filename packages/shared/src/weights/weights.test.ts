import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  EQUIPMENT,
  formatWeight,
  fromKg,
  loadKg,
  loadTotal,
  platesFor,
  readTypedWeight,
  standardBar,
  toHundredths,
  toKg,
  UNITS,
} from '.';

const seeded = { seed: 7 };

describe('units', () => {
  it('gives back the pounds that were typed, also from a hundredth of a kilogram', () => {
    for (let pounds = 0.25; pounds <= 1100; pounds += 0.25) {
      expect(fromKg(toHundredths(toKg(pounds, 'lb')), 'lb')).toBe(pounds);
    }
  });

  it('shows no more digits than a lifter wants', () => {
    expect(formatWeight(100, 'lb')).toBe('220.5 lb');
    expect(formatWeight(toKg(405, 'lb'), 'kg')).toBe('183.7 kg');
    expect(formatWeight(101.25, 'kg')).toBe('101.25 kg');
  });
});

describe('a typed weight', () => {
  it.each([
    ['65,5', 65.5],
    ['62.5', 62.5],
    [' 100 ', 100],
    ['100.', 100],
    [',5', 0.5],
    ['１０２．５', 102.5],
    ['٨٢٫٥', 82.5],
    ['100 KG', 100],
    ['405lbs', 183.7],
  ])('reads %j as %d in a kilogram field', (text, kg) => {
    expect(readTypedWeight(text, 'kg')).toBe(kg);
  });

  it.each(['', '-5', '1e3', '1,005', '1.2.3', '10 0', '0x10', 'heavy', '9'.repeat(400)])(
    'does not guess at %j',
    (text) => expect(readTypedWeight(text, 'kg')).toBeNull(),
  );
});

describe('loads', () => {
  it('loads a bar as a meet would', () => {
    const bar = { unit: 'kg', bar: 20, collars: 5 } as const;
    expect(platesFor(172.5, bar)?.perSide).toEqual([25, 25, 20, 2.5, 1.25]);
    expect(platesFor(205, bar)?.perSide).toEqual([25, 25, 25, 15]);
    expect(loadKg(platesFor(405, standardBar('lb'))!)).toBe(183.7);
  });

  it('has no plates for a weight under the bar or between plates', () => {
    expect(platesFor(15, standardBar('kg'))).toBeNull();
    expect(platesFor(100.1, standardBar('kg'))).toBeNull();
    expect(platesFor(45.5, standardBar('lb'))).toBeNull();
    expect(platesFor(1e9, standardBar('kg'))).toBeNull();
    expect(platesFor(NaN, standardBar('kg'))).toBeNull();
  });

  it('finds plates for any weight that plates can make', () => {
    const loads = fc
      .constantFrom(...UNITS)
      .chain((unit) =>
        fc
          .array(fc.constantFrom<number>(...EQUIPMENT[unit].plates), { maxLength: 12 })
          .map((perSide) => ({ ...standardBar(unit), perSide })),
      );
    fc.assert(
      fc.property(loads, (load) => {
        expect(loadTotal(platesFor(loadTotal(load), load)!)).toBe(loadTotal(load));
      }),
      seeded,
    );
  });
});
