import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundWork } from './types';

/** The least that Android allows. iOS takes it as a hint and often waits for the night. */
const INTERVAL_MINUTES = 15;

export const backgroundWork: BackgroundWork = {
  define(name, job) {
    defineTask(name, () =>
      job().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return () => registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES });
  },
};
