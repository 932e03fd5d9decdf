// Expo transpiles only this file. The hook loads the TypeScript modules that it references.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { WIDGET_MIN_SIZE, WIDGET_NAME } from './src/features/widget/widgetConfig';
import { widget as widgetText } from './src/i18n/en/widget';
import { COLOR_SCHEMES } from './src/theme/colors';
import { FONT_FAMILIES } from './src/theme/tokens';

const APPLICATION_ID = 'app.dayrung';
const ALARM_SOUND_PATH = './assets/sounds/alarm.wav';
const DATABASE_SIZE_MB = 200;
const FONT_PATHS = Object.values(FONT_FAMILIES).map(
  (fontFamily) => `./assets/fonts/${fontFamily}.ttf` as const,
);

// The widget library has no shrinking rules. WorkManager creates its worker, an input merger and
// a database by reflection.
const PROGUARD_RULES = `
-keep class com.reactnativeandroidwidget.** { *; }
-keep class * extends androidx.work.InputMerger { <init>(); }
-keep class * extends androidx.room.RoomDatabase { <init>(); }
`;

const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: FONT_PATHS,
  widgets: [
    {
      name: WIDGET_NAME,
      label: widgetText.pickerLabel,
      description: widgetText.pickerDescription,
      previewImage: './assets/images/widget-preview.png',
      minWidth: `${WIDGET_MIN_SIZE.width}dp`,
      minHeight: `${WIDGET_MIN_SIZE.height}dp`,
      targetCellWidth: 4,
      targetCellHeight: 3,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It brings the new day after midnight.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const { dark, light } = COLOR_SCHEMES;

const config: ExpoConfig = {
  name: 'Dayrung',
  slug: 'dayrung',
  scheme: 'dayrung',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: light.primary,
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: dark.background,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  plugins: [
    './plugins/withExactAlarms.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withoutPushEntitlement.ts',
    ['./plugins/withDatabaseSize.ts', { sizeMb: DATABASE_SIZE_MB }],
    ['./plugins/withRetainedSound.ts', { soundPath: ALARM_SOUND_PATH }],
    ['expo-font', { fonts: FONT_PATHS }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: light.primary,
        sounds: [ALARM_SOUND_PATH],
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          extraProguardRules: PROGUARD_RULES,
        },
      },
    ],
    ['react-native-android-widget', WIDGET_OPTIONS],
  ],
};

export default config;
