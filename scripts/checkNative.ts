// Generates the native projects in a temporary copy and checks them. Needs no platform SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { packages } from '../package-lock.json';
import { version } from '../package.json';
import { PROJECT_ROOT } from './projectRoot';
import { createTemporaryDirectory, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];
const FONT_FILES = ['Manrope-Bold.ttf', 'Manrope-Medium.ttf', 'Manrope-SemiBold.ttf'];
const MAIN_DIRECTORY = 'android/app/src/main';

// Maven artifacts are not in node_modules, so their permissions are listed here: one for each of
// Firebase Messaging, Install Referrer and ShortcutBadger, then those of WorkManager.
const MAVEN_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.WAKE_LOCK',
];

const projectDirectory = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
}
symlinkSync(
  path.join(PROJECT_ROOT, 'node_modules'),
  path.join(projectDirectory, 'node_modules'),
  'junction',
);
runExpo(projectDirectory, ['prebuild', '--no-install']);

function readOutput(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listOutput(relativePath: string): string[] {
  return readdirSync(path.join(projectDirectory, relativePath)).sort();
}

function assertContains(relativePath: string, ...expectedTexts: string[]): void {
  const contents = readOutput(relativePath).replace(/>\s+</g, '><');
  for (const text of expectedTexts) {
    assert.ok(contents.includes(text), `${relativePath} does not contain ${text}`);
  }
}

function readLibraryManifests(): string[] {
  return Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Approximates Gradle's manifest merger: each manifest overrides those before it. */
function mergePermissions(buildType: 'debug' | 'release'): string[] {
  const manifests = [
    ...readLibraryManifests(),
    readOutput(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
    readOutput(`android/app/src/${buildType}/AndroidManifest.xml`),
  ];
  const permissions = new Set(MAVEN_PERMISSIONS);
  const elements = manifests.join('').matchAll(/<uses-permission[^>]*android:name="(.+?)"[^>]*>/g);
  for (const [element, name = ''] of elements) {
    if (element.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

void test('an Android release has only the permissions that reminders and the widget need', () => {
  assert.deepEqual(mergePermissions('release'), [
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

void test('an Android debug build can reach Metro', () => {
  assert.ok(mergePermissions('debug').includes('INTERNET'));
});

void test('SCHEDULE_EXACT_ALARM applies through Android 12 only', () => {
  assertContains(
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
    'SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
  );
});

void test('Android cloud backup is off', () => {
  assertContains(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'android:allowBackup="false"');
});

void test('the Android database limit is 200 MB', () => {
  assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

void test('an Android release shrinks code and resources', () => {
  assertContains(
    'android/gradle.properties',
    'android.enableMinifyInReleaseBuilds=true',
    'android.enableShrinkResourcesInReleaseBuilds=true',
  );
});

void test('shrinking retains the alarm sound and the widget worker', () => {
  assertContains(`${MAIN_DIRECTORY}/res/raw/notification_sound_keep.xml`, 'keep="@raw/alarm"');
  assertContains('android/app/proguard-rules.pro', '-keep class com.reactnativeandroidwidget.**');
});

void test('the widget is resizable, has a preview and updates every 30 minutes', () => {
  assertContains(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'android:name=".widget.TodayWidget"');
  assertContains(
    `${MAIN_DIRECTORY}/res/xml/widgetprovider_todaywidget.xml`,
    'android:resizeMode="horizontal|vertical"',
    'android:previewImage="@drawable/todaywidget_preview"',
    'android:updatePeriodMillis="1800000"',
  );
  assert.ok(listOutput(`${MAIN_DIRECTORY}/res/drawable`).includes('todaywidget_preview.png'));
});

void test('Android routes dayrung:// links, which the widget opens, to the app', () => {
  assertContains(`${MAIN_DIRECTORY}/AndroidManifest.xml`, '<data android:scheme="dayrung"/>');
});

void test('Android notifications have their own icon', () => {
  assertContains(`${MAIN_DIRECTORY}/AndroidManifest.xml`, '"@drawable/notification_icon"');
});

void test('both platforms embed the alarm sound', () => {
  assert.ok(listOutput(`${MAIN_DIRECTORY}/res/raw`).includes('alarm.wav'));
  assertContains('ios/Dayrung.xcodeproj/project.pbxproj', 'alarm.wav in Resources');
});

void test('both platforms embed the fonts', () => {
  assert.deepEqual(listOutput(`${MAIN_DIRECTORY}/assets/fonts`), FONT_FILES);
  assertContains('ios/Dayrung/Info.plist', ...FONT_FILES);
});

void test('both platforms have the application id and the version of package.json', () => {
  assertContains(
    'android/app/build.gradle',
    "applicationId 'app.dayrung'",
    `versionName "${version}"`,
  );
  assertContains('ios/Dayrung.xcodeproj/project.pbxproj', 'BUNDLE_IDENTIFIER = "app.dayrung"');
  assertContains('ios/Dayrung/Info.plist', `ShortVersionString</key><string>${version}<`);
});

void test('time-sensitive notifications are the only iOS entitlement', () => {
  const entitlements = readOutput('ios/Dayrung/Dayrung.entitlements');

  assert.deepEqual(entitlements.match(/(?<=<key>).+(?=<\/key>)/g), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});
