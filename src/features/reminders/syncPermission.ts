import { needsNotifications } from '../../domain/reminders/needsNotifications';
import {
  refreshPermissionStatus,
  requestPermissionOnce,
} from '../../store/actions/permissionActions';
import type { AppContext } from '../../store/appContext';
import type { AppState } from '../../store/appState';

function isRequestDue(state: AppState): boolean {
  return (
    state.loadStatus === 'ready' &&
    state.isForeground &&
    state.permissionStatus !== null &&
    !state.deviceState.hasRequestedPermission &&
    needsNotifications(state.data, state.now.date)
  );
}

/**
 * Reads the permission on launch and on each return to the foreground, and requests it when the
 * data first needs notifications. Returns a function that stops it.
 */
export function startPermissionSync(context: AppContext): () => void {
  const unsubscribe = context.store.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) void refreshPermissionStatus(context);
    if (isRequestDue(state) && !isRequestDue(previous)) void requestPermissionOnce(context);
  });
  void refreshPermissionStatus(context);
  return unsubscribe;
}
