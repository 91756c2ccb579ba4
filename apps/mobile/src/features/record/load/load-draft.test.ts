import { EQUIPMENT, loadKg, UNITS } from '@vpr/shared/weights';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addPlate,
  changeBar,
  changeUnit,
  emptyDraft,
  readDraft,
  removePlate,
  typeWeight,
} from './load-draft';

test('a typed weight gets its plates, and keeps its total when collars go on', () => {
  const draft = changeBar(typeWeight(emptyDraft('kg'), '172,5'), { collars: 5 });
  expect(draft.text).toBe('172,5');
  expect(draft.load.perSide).toEqual([25, 25, 20, 2.5, 1.25]);
  expect(readDraft(draft, 'squat')).toEqual({ claimedKg: 172.5 });
});

test('tapped plates get their weight, and stay on when the bar changes', () => {
  const loaded = [45, 45, 10, 45, 45].reduce(addPlate, emptyDraft('lb'));
  const draft = removePlate(loaded, 4);
  expect(draft.text).toBe('405');
  expect(readDraft(draft, 'deadlift')).toEqual({ claimedKg: 183.7 });
  expect(changeBar(draft, { bar: 55 }).text).toBe('415');
});

test('a figure typed before the unit was switched is read in the new unit', () => {
  const draft = changeUnit(typeWeight(emptyDraft('kg'), '225'), 'lb');
  expect(draft.load).toEqual({ unit: 'lb', bar: 45, collars: 0, perSide: [45, 45] });
});

test.each([
  ['', /Enter the weight/],
  ['heavy', /Enter the weight/],
  ['19', /from 20 kg to 500 kg/],
  ['502.5', /from 20 kg to 500 kg/],
  ['100.3', /No plates add up to 100.3 kg/],
])('%j is refused and stays as typed', (text, message) => {
  const draft = typeWeight(emptyDraft('kg'), text);
  expect(draft.text).toBe(text);
  expect(readDraft(draft, 'bench').fault).toMatch(message);
});

test('tapped plates always claim exactly what is on the bar', () => {
  const taps = fc
    .constantFrom(...UNITS)
    .chain((unit) =>
      fc.tuple(
        fc.constant(unit),
        fc.array(fc.constantFrom(...EQUIPMENT[unit].plates), { minLength: 1, maxLength: 9 }),
      ),
    );
  fc.assert(
    fc.property(taps, ([unit, plates]) => {
      const draft = plates.reduce(addPlate, emptyDraft(unit));
      expect(readDraft(draft, 'squat')).toEqual({ claimedKg: loadKg(draft.load) });
    }),
    { seed: 3 },
  );
});
