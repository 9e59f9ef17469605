import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { LogError } from './types';

const MINIMUM_INTERVAL_MIN = 15;
/** The name holds the interval because `registerTaskAsync` ignores new options for a known name. */
const TASK_NAME = `refresh-every-${MINIMUM_INTERVAL_MIN}-min`;

/** Call while the entry module loads: Expo unregisters a task that is undefined at dispatch. */
export function registerBackgroundTask(runTask: () => Promise<void>, logError: LogError): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error: unknown) =>
    logError(`Failed to register background task ${TASK_NAME}`, error),
  );
}
