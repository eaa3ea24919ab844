import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../BackgroundTask';

const TASK_NAME = 'backup-queue';
/** The shortest interval that Android allows. */
const MIN_INTERVAL_MINUTES = 15;

/**
 * Must be called synchronously at the entry point's module scope. A background launch mounts no
 * component, and expo-task-manager unregisters a task that has no definition.
 */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function createDeviceBackgroundTask(): BackgroundTask {
  let lastIsScheduled: boolean | undefined;
  return {
    async setScheduled(isScheduled) {
      if (isScheduled === lastIsScheduled) return;
      if (isScheduled)
        await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
      else await unregisterTaskAsync(TASK_NAME);
      lastIsScheduled = isScheduled;
    },
  };
}
