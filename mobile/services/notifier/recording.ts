import type { NotificationTap, Notifier } from './types';

interface FiredNotification extends NotificationTap {
  title: string;
  body: string;
  caution?: string;
}

interface RecordingNotifier extends Notifier {
  /** Every call of `notify`, repeats included. */
  readonly fired: readonly FiredNotification[];
}

/** A notifier that needs no device. `show` gets each notification and a way to tap it. */
export function createRecordingNotifier(
  show: (notification: FiredNotification, tap: () => void) => void,
): RecordingNotifier {
  const fired: FiredNotification[] = [];
  const listeners = new Set<(tap: NotificationTap) => void>();
  return {
    fired,
    prepare: () => undefined,
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    notify(title, body, vehicleId, id, caution) {
      const notification = { id, vehicleId, title, body, caution };
      fired.push(notification);
      show(notification, () => listeners.forEach((listener) => listener({ id, vehicleId })));
      return Promise.resolve();
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
