/** `askable`: the system would still show its prompt. `blocked`: only its settings can help. */
export type NotifyPermission = 'granted' | 'askable' | 'blocked';

export interface NotificationTap {
  id: string;
  vehicleId: string | null;
}

export interface Notifier {
  /** Called once at entry, before anything is sent. */
  prepare(): void;
  getPermission(): Promise<NotifyPermission>;
  requestPermission(): Promise<NotifyPermission>;
  /**
   * On a phone it does nothing while a notification with this `id` is on show. `caution` is shown
   * even where there is no room for the body.
   */
  notify(
    title: string,
    body: string,
    vehicleId: string | null,
    id: string,
    caution?: string,
  ): Promise<void>;
  /** Calls `listener` once for each tap, the one that started the app included. */
  onTap(listener: (tap: NotificationTap) => void): () => void;
}
