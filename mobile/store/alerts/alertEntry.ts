import { defineBackgroundTask } from '@/services/backgroundTask';
import { currentTime } from '@/services/clock';
import { notifier } from '@/services/notifier';
import { checkAlertsAndBookmarks } from './alertCheck';
import { useAlertStore } from './alertStore';

// Imported by the entry file: when the system starts the app for the task, no screen mounts.

notifier.prepare();

defineBackgroundTask(async () => {
  const succeeded = await checkAlertsAndBookmarks();
  const now = currentTime();
  return succeeded && useAlertStore.update(() => ({ last_background_run_at: now }));
});
