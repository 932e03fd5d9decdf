import { useAppState } from '../../store/hooks';

/**
 * True if the user has refused or revoked the notification permission. A fresh Android 13 install
 * reports `denied` before the app's request, which is not a refusal.
 */
export function useIsPermissionMissing(): boolean {
  return useAppState(
    ({ deviceState, permissionStatus }) =>
      deviceState.hasRequestedPermission &&
      permissionStatus !== null &&
      permissionStatus !== 'granted',
  );
}
