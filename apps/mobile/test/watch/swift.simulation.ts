import { afterAll, expect, test } from 'vitest';
import { simulate, WORKOUTS_PER_SEED, type Tally } from './simulation';
import { startSwiftWatch } from './watches';

const WORKOUTS = 1000;

const { watch, stop } = startSwiftWatch(JSON.parse(process.env.WATCH_CORE_COMMAND!));
const tally: Tally = {};
const seeds = Array.from({ length: WORKOUTS / WORKOUTS_PER_SEED }, (_, index) => index + 1);

afterAll(stop);

test.each(seeds)('seed %i', (seed) => simulate(seed, { watch, maxSkewMs: 600_000, tally }));

test('the run met every kind of trouble', () => {
  console.table(tally);
  expect(tally.workouts).toBe(WORKOUTS);
  for (const trouble of [
    'messages dropped',
    'messages repeated',
    'messages delayed',
    'messages reordered',
    'watch restarts',
    'phone restarts',
    'phone kills while storing',
    'reports met a full disk',
    'taps on a deleted set',
    'taps on a ticked set',
    'finishes ahead of a tap',
    'countdowns compared',
    'summaries compared',
  ]) {
    expect(tally[trouble], trouble).toBeGreaterThan(50);
  }
});
