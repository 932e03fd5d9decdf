import { Platform } from 'react-native';

/** Defines the tests only under the Jest preset of `platform`. */
export function describeOnPlatform(platform: 'android' | 'ios', defineTests: () => void): void {
  if (Platform.OS === platform) describe(platform, defineTests);
}
