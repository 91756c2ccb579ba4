import { expect, test } from 'vitest';
import { simulate, type Tally } from './simulation';
import { standInWatch } from './watches';

test.each([1, 2, 3, 4])(
  'the stand-in and the phone agree over a bad radio, seed %i',
  async (seed) => {
    const tally: Tally = {};
    await simulate(seed, { watch: standInWatch(), maxSkewMs: 0, tally });
    expect(tally['taps stored']).toBeGreaterThan(5);
  },
);
