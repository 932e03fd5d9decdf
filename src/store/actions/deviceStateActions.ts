import { saveDeviceState, type DeviceState } from '../../storage/deviceState';
import type { AppContext } from '../appContext';

function setDeviceState({ store }: AppContext, changes: Partial<DeviceState>): void {
  store.setState((state) => ({ deviceState: { ...state.deviceState, ...changes } }));
}

/** Call inside a storage job. A failure is only logged. */
export async function writeDeviceState(
  context: AppContext,
  changes: Partial<DeviceState>,
): Promise<void> {
  const { services, store } = context;
  setDeviceState(context, changes);
  try {
    await saveDeviceState(services.keyValueStore, store.getState().deviceState);
  } catch (error) {
    services.logger.logError('Saving the device state failed.', error);
  }
}

/** The state changes at once; the write waits for earlier storage jobs. */
export function updateDeviceState(
  context: AppContext,
  changes: Partial<DeviceState>,
): Promise<void> {
  setDeviceState(context, changes);
  return context.runStorageJob(() => writeDeviceState(context, {}));
}
