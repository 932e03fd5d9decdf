import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // Android 12 has only this one. From Android 14 it is denied by default.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, Android 12 and later deliver a reminder up to an hour late. */
export default function withExactAlarms(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const addedNames = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !addedNames.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
}
