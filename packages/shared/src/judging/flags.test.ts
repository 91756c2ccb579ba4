import { expect, it } from 'vitest';
import { flagsFor } from './flags';

const plain = { kind: 'squat', claimedKg: 100, previousKg: null, editSigns: [], topTens: [] };

it.each([
  ['squat', 220, 200, []],
  ['squat', 222.5, 200, ['large_jump']],
  ['squat', 100, 200, []],
  ['squat', 400, null, []],
  ['bodyweight', 84, 80, []],
  ['bodyweight', 84.1, 80, ['bodyweight_change']],
  ['bodyweight', 75.9, 80, ['bodyweight_change']],
])('flags a %s of %d kg after %s kg with %j', (kind, claimedKg, previousKg, codes) => {
  const flags = flagsFor({ ...plain, kind, claimedKg, previousKg });
  expect(flags.map(({ code }) => code)).toEqual(codes);
});

it('points at the moment of a cut', () => {
  const editSigns = [{ kind: 'gap', atSeconds: 3.2 }];
  expect(flagsFor({ ...plain, editSigns })).toMatchObject([{ code: 'edit_sign', atSeconds: 3.2 }]);
});
