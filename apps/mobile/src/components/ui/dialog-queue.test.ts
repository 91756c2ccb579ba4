import { expect, test } from 'vitest';
import { confirm, useDialogQueue } from './dialog-queue';

test('questions wait their turn, and a double tap answers only one', async () => {
  const first = confirm({ title: 'Delete this set?', confirmLabel: 'Delete' });
  const second = confirm({ title: 'Sign out?', confirmLabel: 'Sign out' });

  const [shown] = useDialogQueue.getState();
  shown.answer(true);
  shown.answer(true);
  expect(await first).toBe(true);
  expect(useDialogQueue.getState().map(({ title }) => title)).toEqual(['Sign out?']);

  useDialogQueue.getState()[0].answer(false);
  expect(await second).toBe(false);
  expect(useDialogQueue.getState()).toEqual([]);
});
