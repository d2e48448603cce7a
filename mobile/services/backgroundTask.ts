import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { waitAtMost } from '@/utils/waitAtMost';

const TASK_NAME = 'check-alerts';
const INTERVAL_MINUTES = 15;

/** iOS allows about 30 s, and holds an overrun against the app. */
const DEADLINE_MS = 25_000;

/** `unsupported`: this platform runs nothing while the app is closed. */
export type BackgroundSupport = 'available' | 'restricted' | 'unsupported';

/** Call it at entry: the system unregisters a task that fires while it is undefined. */
export function defineBackgroundTask(run: () => Promise<boolean>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const succeeded = await waitAtMost(DEADLINE_MS, run());
    return BackgroundTask.BackgroundTaskResult[succeeded ? 'Success' : 'Failed'];
  });
}

export function scheduleBackgroundTask(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

export async function getBackgroundSupport(): Promise<BackgroundSupport> {
  const status = await BackgroundTask.getStatusAsync();
  return status === BackgroundTask.BackgroundTaskStatus.Available ? 'available' : 'restricted';
}
