import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editVersion, mergeVersions, sameVersion } from './merge';

const small = fc.nat(3);
const version = fc.option(
  fc.record({
    fields: fc.record({ reps: small, rpe: fc.option(small) }),
    writtenAt: small,
    editedAt: fc.record({ reps: small, rpe: small }, { requiredKeys: [] }),
  }),
);

test('merging ignores order, grouping and repetition', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      const ab = mergeVersions(a, b);
      expect(sameVersion(ab, mergeVersions(b, a))).toBe(true);
      expect(sameVersion(ab, mergeVersions(ab, a))).toBe(true);
      expect(sameVersion(mergeVersions(ab, c), mergeVersions(a, mergeVersions(b, c)))).toBe(true);
    }),
    { seed: 6, numRuns: 2000 },
  );
});

test('an edit beats what it replaced, even on a clock that is behind', () => {
  const theirs = { fields: { reps: 9, rpe: 8 }, writtenAt: 5000, editedAt: {} };
  const ours = editVersion(theirs, { reps: 3 }, 100);
  expect(mergeVersions(theirs, ours)?.fields).toEqual({ reps: 3, rpe: 8 });
  expect(mergeVersions(ours, null)).toBeNull();
});
