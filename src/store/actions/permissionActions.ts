import type { AppContext } from '../appContext';
import { updateDeviceState } from './deviceStateActions';

const contextsWithOpenPrompt = new WeakSet<AppContext>();

export async function refreshPermissionStatus({ services, store }: AppContext): Promise<void> {
  try {
    store.setState({ permissionStatus: await services.notifier.getPermissionStatus() });
  } catch (error) {
    services.logger.logError('Reading the notification permission failed.', error);
  }
}

/** Shows the system's permission prompt unless the user has answered it before. Never rejects. */
export async function requestPermissionOnce(context: AppContext): Promise<void> {
  const { services, store } = context;
  const { deviceState, permissionStatus } = store.getState();
  if (deviceState.hasRequestedPermission || contextsWithOpenPrompt.has(context)) return;

  contextsWithOpenPrompt.add(context);
  try {
    if (permissionStatus !== 'granted') {
      store.setState({ permissionStatus: await services.notifier.requestPermission() });
    }
    // Set after the answer: iOS has no notification settings for an app whose prompt was never
    // answered, so an app that is killed during the prompt must be able to show it again.
    await updateDeviceState(context, { hasRequestedPermission: true });
  } catch (error) {
    services.logger.logError('Requesting the notification permission failed.', error);
  } finally {
    contextsWithOpenPrompt.delete(context);
  }
}

export async function openSystemSettings({ services }: AppContext): Promise<void> {
  try {
    await services.systemLinks.openAppSettings();
  } catch (error) {
    services.logger.logError('Opening the system settings failed.', error);
  }
}
