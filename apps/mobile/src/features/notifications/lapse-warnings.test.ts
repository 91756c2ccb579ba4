import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scheduleLapseWarnings } from './lapse-warnings';

const scheduled = vi.hoisted(() => new Map());
vi.mock('@/api', () => ({ serverNow: () => Date.now() }));
vi.mock('@/platform/notifier', () => ({
  notifier: {
    schedule: async (notice, at) => void scheduled.set(notice.id, { ...notice, at }),
    cancel: async (id) => void scheduled.delete(id),
  },
}));

const lapsingOn = (day, more) => ({
  kg: 200,
  expiresAt: new Date(2027, 2, day, 3).toISOString(),
  ...more,
});
const summary = () => [...scheduled.values()].map(({ title, at, href }) => [title, at, href]);

beforeEach(() => {
  scheduled.clear();
  vi.setSystemTime(new Date(2027, 2, 1, 12));
});
afterEach(() => vi.useRealTimers());

test('warns 14 days and 3 days ahead and on the day, at nine in the morning', async () => {
  await scheduleLapseWarnings({ squat: lapsingOn(20), bodyweight: lapsingOn(3) }, 'kg');
  expect(summary()).toEqual([
    ['Your squat lapses in 14 days', new Date(2027, 2, 6, 9), '/record?lift=squat'],
    ['Your squat lapses in 3 days', new Date(2027, 2, 17, 9), '/record?lift=squat'],
    ['Your squat lapses today', new Date(2027, 2, 20, 9), '/record?lift=squat'],
    ['Your weigh-in lapses today', new Date(2027, 2, 3, 9), '/weigh-in'],
  ]);
});

test('a renewed record moves its warnings, and signing out removes them', async () => {
  await scheduleLapseWarnings({ bench: lapsingOn(20) }, 'kg');
  await scheduleLapseWarnings({ bench: lapsingOn(30, { successor: { kg: 183.7 } }) }, 'lb');
  expect(summary().map(([, at]) => at.getDate())).toEqual([16, 27, 30]);
  expect(scheduled.get('lapse:bench:3').body).toContain('Your 405 lb takes over');

  await scheduleLapseWarnings(null, 'kg');
  expect(summary()).toEqual([]);
});
