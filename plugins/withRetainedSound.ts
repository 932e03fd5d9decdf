import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

import { writeAndroidFile } from './writeAndroidFile';

// React Native generates its own raw/keep.xml, and only one resource of that name would survive.
const KEEP_FILE_PATH = 'main/res/raw/notification_sound_keep.xml';

/** expo-notifications finds a sound by name at run time, which resource shrinking cannot see. */
export default function withRetainedSound(
  config: ExpoConfig,
  { soundPath }: { soundPath: string },
): ExpoConfig {
  const keepXml = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@raw/${path.parse(soundPath).name}"/>
`;
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeAndroidFile(modConfig, KEEP_FILE_PATH, keepXml);
      return modConfig;
    },
  ]);
}
