import type { IsoInstant } from '../../domain/dates/zonedTime';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Deterministic. Scheduling an id that is pending replaces that notification. */
  id: string;
  fireAt: IsoInstant;
  title: string;
  body: string;
  alarm: boolean;
  vibrate: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  action: 'open' | 'done' | 'snooze';
}

export interface Notifier {
  /** Resolves without scheduling if the permission is not granted. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes all pending and delivered notifications. */
  cancelAll(): Promise<void>;
  listPending(): Promise<LocalNotification[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Reports each response once, including the one that launched the app. Returns a function that
   * removes `listener`.
   */
  addResponseListener(listener: (response: NotificationResponse) => void): () => void;
}
