import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CACHE_BUDGET_CHARS, serializeWithinBudget } from './cache-budget';

function storeAndReopen(client) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const stored = serializeWithinBudget({ buster: '', timestamp: 0, clientState });
  const reopened = new QueryClient();
  hydrate(reopened, JSON.parse(stored).clientState);
  return { stored, reopened };
}

test('the stored cache stays within its budget and always holds the user', () => {
  const sizes = fc.array(fc.integer({ min: 0, max: 600_000 }), { maxLength: 12 });
  fc.assert(
    fc.property(sizes, (lengths) => {
      const client = new QueryClient();
      client.setQueryData(['me'], 'oldest of all', { updatedAt: 1 });
      lengths.forEach((length, index) => client.setQueryData([index], 'x'.repeat(length)));

      const { stored, reopened } = storeAndReopen(client);
      expect(stored.length).toBeLessThan(CACHE_BUDGET_CHARS + 200);
      expect(reopened.getQueryData(['me'])).toBe('oldest of all');
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the newest data is kept when not everything fits', () => {
  const client = new QueryClient();
  const half = 'x'.repeat(CACHE_BUDGET_CHARS / 2);
  client.setQueryData(['older'], half, { updatedAt: 1 });
  client.setQueryData(['newer'], half, { updatedAt: 2 });

  const { reopened } = storeAndReopen(client);
  expect(reopened.getQueryData(['newer'])).toBe(half);
  expect(reopened.getQueryData(['older'])).toBeUndefined();
});

test('a long list keeps its first pages', () => {
  const client = new QueryClient();
  client.setQueryData(['feed'], { pages: ['a', 'b', 'c'], pageParams: [1, 2, 3] });

  expect(storeAndReopen(client).reopened.getQueryData(['feed'])).toEqual({
    pages: ['a', 'b'],
    pageParams: [1, 2],
  });
});

test('a failed refetch does not cost the last good answer', async () => {
  const client = new QueryClient();
  client.setQueryData(['rankings'], 'yesterday');
  await client.prefetchQuery({ queryKey: ['rankings'], queryFn: () => Promise.reject('down') });

  expect(storeAndReopen(client).reopened.getQueryState(['rankings'])).toMatchObject({
    status: 'success',
    data: 'yesterday',
  });
});
