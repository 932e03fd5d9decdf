import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Raises AsyncStorage's limit on Android, where writes fail at 6 MB by default. */
export default function withDatabaseSize(
  config: ExpoConfig,
  { sizeMb }: { sizeMb: number },
): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
}
