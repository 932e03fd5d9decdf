import type { IsoDate } from '../../domain/dates/calendar';
import type { LocalTime } from '../../domain/dates/localTime';
import type { IsoInstant } from '../../domain/dates/zonedTime';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Deterministic. Scheduling an id that is pending replaces that notification. */
  id: string;
  fireAt: IsoInstant;
  /**
   * `fireAt` as a wall-clock time, which iOS follows across a time zone change while the app is
   * closed. Null if the notification must fire at the instant `fireAt` in any zone.
   */
  wallClock: { date: IsoDate; time: LocalTime } | null;
  title: string;
  body: string;
  alarm: boolean;
  vibrate: boolean;
  /** Adds the Done and Snooze buttons. */
  hasActions: boolean;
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
  listDeliveredIds(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Reports each response once, including the one that launched the app. Returns a function that
   * removes `listener`.
   */
  addResponseListener(listener: (response: NotificationResponse) => void): () => void;
}
