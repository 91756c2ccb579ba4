import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundWork } from '.';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

test('a job is defined at once, registered when asked, and tells the system how it went', async () => {
  const job = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Offline'));
  const schedule = backgroundWork.define('round', job);
  const [name, run] = defineTask.mock.calls[0];
  expect(registerTaskAsync).not.toHaveBeenCalled();

  await schedule();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await run(), await run()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
