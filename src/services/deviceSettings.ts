import { getCalendars } from 'expo-localization';

import type { RegionalSettings } from '../domain/settings/settings';

export interface DeviceSettings {
  /** Reads the current values on each call, so a time zone change shows without a restart. */
  getRegionalSettings(): RegionalSettings;
}

export const nativeDeviceSettings: DeviceSettings = {
  getRegionalSettings() {
    const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
    return {
      timeZone: timeZone ?? 'UTC',
      // expo-localization numbers Sunday as 1.
      weekStart: (firstWeekday ?? 2) - 1,
      use24h: uses24hourClock ?? true,
    };
  },
};
