import type { Clock } from '../../src/services/clock';
import type {
  LocalNotification,
  NotificationResponse,
  Notifier,
  PermissionStatus,
} from '../../src/services/notifier/notifier';
import { createListenerSet } from './listenerSet';

/** iOS keeps the nearest 64 pending requests and drops the rest. */
const MAX_PENDING_COUNT = 64;

export interface FakeNotifier extends Notifier {
  /** Lists the notifications in the tray, after delivering those that the clock has reached. */
  listDelivered(): LocalNotification[];
  /** Changes the status as the system settings would. */
  setPermissionStatus(status: PermissionStatus): void;
  /** Sets the user's answer to the permission prompt; `granted` by default. */
  setPromptAnswer(status: PermissionStatus): void;
  getPromptCount(): number;
  /** Presses a notification or one of its buttons. With no listener yet, it launches the app. */
  sendResponse(response: NotificationResponse): void;
}

export function createFakeNotifier(clock: Clock, initialStatus: PermissionStatus): FakeNotifier {
  const pending = new Map<string, LocalNotification>();
  const delivered = new Map<string, LocalNotification>();
  const responseListeners = createListenerSet<NotificationResponse>();
  let listenerCount = 0;
  let launchResponse: NotificationResponse | null = null;
  let permissionStatus = initialStatus;
  let promptAnswer: PermissionStatus = 'granted';
  let promptCount = 0;

  function listPendingByTime(): LocalNotification[] {
    return [...pending.values()].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  }

  function deliverDueNotifications(): void {
    for (const notification of listPendingByTime()) {
      if (Date.parse(notification.fireAt) > clock.getEpochMs()) return;
      pending.delete(notification.id);
      if (permissionStatus === 'granted') delivered.set(notification.id, notification);
    }
  }

  return {
    async schedule(notification) {
      deliverDueNotifications();
      if (permissionStatus !== 'granted') return;
      // As on Android, a past date only removes the entry with that id.
      pending.delete(notification.id);
      if (Date.parse(notification.fireAt) <= clock.getEpochMs()) return;
      pending.set(notification.id, notification);
      for (const { id } of listPendingByTime().slice(MAX_PENDING_COUNT)) pending.delete(id);
    },
    async cancel(id) {
      deliverDueNotifications();
      pending.delete(id);
    },
    async cancelAll() {
      pending.clear();
      delivered.clear();
    },
    async listPending() {
      deliverDueNotifications();
      return listPendingByTime();
    },
    async listDeliveredIds() {
      deliverDueNotifications();
      return [...delivered.keys()];
    },
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      promptCount += 1;
      if (permissionStatus === 'undetermined') permissionStatus = promptAnswer;
      return permissionStatus;
    },
    async dismissNotification(id) {
      deliverDueNotifications();
      delivered.delete(id);
    },
    addResponseListener(listener) {
      const removeListener = responseListeners.addListener(listener);
      listenerCount += 1;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        listenerCount -= 1;
        removeListener();
      };
    },
    listDelivered() {
      deliverDueNotifications();
      return [...delivered.values()];
    },
    setPermissionStatus(status) {
      deliverDueNotifications();
      permissionStatus = status;
    },
    setPromptAnswer(status) {
      promptAnswer = status;
    },
    getPromptCount: () => promptCount,
    sendResponse(response) {
      deliverDueNotifications();
      // The system removes a tapped notification. Android keeps it after a press on a button.
      if (response.action === 'open') delivered.delete(response.notificationId);
      if (listenerCount === 0) launchResponse = response;
      responseListeners.emit(response);
    },
  };
}
