import * as Background from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from './backgroundScheduler';

const TASK_NAME = 'cranklight-background-check';

/** The shortest that either platform takes. */
const LEAST_INTERVAL_MINUTES = 15;

export const deviceScheduler: BackgroundScheduler = {
  define(task) {
    defineTask(TASK_NAME, async () => {
      const expiry = new AbortController();
      const subscription = Background.addExpirationListener(() => expiry.abort());
      const succeeded = await task(expiry.signal).finally(() => subscription.remove());
      return Background.BackgroundTaskResult[succeeded ? 'Success' : 'Failed'];
    });
  },

  isAllowed: async () =>
    (await Background.getStatusAsync()) === Background.BackgroundTaskStatus.Available,

  setScheduled: (wanted) =>
    wanted
      ? Background.registerTaskAsync(TASK_NAME, { minimumInterval: LEAST_INTERVAL_MINUTES })
      : Background.unregisterTaskAsync(TASK_NAME),
};
