/**
 * expo-task-manager and expo-background-task. Registrations are the system's and outlast a restart
 * of the app; definitions are the app's and do not.
 */

const BackgroundTaskStatus = { Restricted: 1, Available: 2 };
const BackgroundTaskResult = { Success: 1, Failed: 2 };

function newScheduler() {
  return {
    status: BackgroundTaskStatus.Available,
    registered: new Map<string, { minimumInterval?: number }>(),
  };
}

export const taskScheduler = newScheduler();

const defined = new Map<string, (body: unknown) => Promise<number>>();

export function dropTaskDefinitions() {
  defined.clear();
}

export function resetBackgroundTasks() {
  Object.assign(taskScheduler, newScheduler());
  dropTaskDefinitions();
}

/** The system wakes the app. A task that is not defined by now is unregistered. */
export async function fireBackgroundTasks() {
  const outcomes: ('Success' | 'Failed' | 'undefined')[] = [];
  for (const taskName of [...taskScheduler.registered.keys()]) {
    const task = defined.get(taskName);
    if (task) {
      const result = await task({ data: null, error: null, executionInfo: { taskName } });
      outcomes.push(result === BackgroundTaskResult.Success ? 'Success' : 'Failed');
    } else {
      taskScheduler.registered.delete(taskName);
      outcomes.push('undefined');
    }
  }
  return outcomes;
}

export const taskManagerModule = {
  __esModule: true,
  defineTask: (name: string, task) => void defined.set(name, task),
};

export const backgroundTaskModule = {
  __esModule: true,
  BackgroundTaskStatus,
  BackgroundTaskResult,
  getStatusAsync: async () => taskScheduler.status,

  async registerTaskAsync(name: string, options = {}) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    const skipped =
      taskScheduler.status === BackgroundTaskStatus.Restricted ||
      taskScheduler.registered.has(name);
    if (!skipped) taskScheduler.registered.set(name, options);
  },

  async unregisterTaskAsync(name: string) {
    taskScheduler.registered.delete(name);
  },
};
