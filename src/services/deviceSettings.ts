import { getCalendars } from 'expo-localization';

import type { RegionalSettings } from '../domain/settings/settings';

export interface DeviceSettings {
  /** Reads the current values on each call, so a time zone change shows without a restart. */
  getRegionalSettings(): RegionalSettings;
}

/** A device with a fixed offset reports an id such as `GMT+05:30`, which Android's Intl rejects. */
const FIXED_OFFSET_PATTERN = /^GMT([+-]\d{2}):?(\d{2})$/;

export const nativeDeviceSettings: DeviceSettings = {
  getRegionalSettings() {
    const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
    return {
      timeZone: timeZone?.replace(FIXED_OFFSET_PATTERN, 'UTC$1:$2') ?? 'UTC',
      // expo-localization numbers Sunday as 1.
      weekStart: (firstWeekday ?? 2) - 1,
      use24h: uses24hourClock ?? true,
    };
  },
};
