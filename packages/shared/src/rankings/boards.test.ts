import { expect, it } from 'vitest';
import { formatRank, pageOf, topPercent } from '.';

it('never flatters a top percentage', () => {
  const places = [
    [1, 1_000_000],
    [9, 1000],
    [11, 1000],
    [212, 1480],
    [7, 100],
    [5, 5],
  ] as const;
  expect(places.map(([rank, total]) => topPercent(rank, total))).toEqual([0.1, 0.9, 2, 15, 7, 100]);
});

it('pages by fifty and groups thousands', () => {
  expect([1, 50, 51].map(pageOf)).toEqual([1, 1, 2]);
  expect([212, 1480, 1_000_000].map(formatRank)).toEqual(['#212', '#1,480', '#1,000,000']);
});
