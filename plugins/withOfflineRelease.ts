import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

import { writeAndroidFile } from './writeAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from release builds. `android.blockedPermissions` would also
 * remove it from debug builds, which load their bundle from Metro.
 */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeAndroidFile(modConfig, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
}
