import { readFileSync } from 'node:fs';
import path from 'node:path';

const JAVA_DIRECTORY = path.join(
  path.dirname(require.resolve('react-native-android-widget/package.json')),
  'android/src/main/java/com/reactnativeandroidwidget',
);

function readJavaSource(className: string): string {
  return readFileSync(path.join(JAVA_DIRECTORY, `${className}.java`), 'utf8');
}

test('the installed widget library gives each image a random name', () => {
  expect(readJavaSource('RNWidget')).toContain('fileName = prefix + UUID.randomUUID()');
});

test('the installed widget library deletes the previous image', () => {
  expect(readJavaSource('RNWidget')).toContain('deleteImages(appContext, prefix)');
});

test('the installed image provider refuses to open its directory', () => {
  expect(readJavaSource('RNWidgetImageProvider')).toContain('if (!file.isFile())');
});
