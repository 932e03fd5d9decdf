export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const TIMER_SETTING_RANGES = {
  focusMin: { min: 5, max: 90 },
  shortBreakMin: { min: 1, max: 30 },
  longBreakMin: { min: 5, max: 60 },
  intervalsBeforeLong: { min: 2, max: 8 },
};

type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  focusMin: number;
  shortBreakMin: number;
  longBreakMin: number;
  intervalsBeforeLong: number;
  keepAwake: boolean;
  defaultReminderOffsetMin: number;
  alarmSound: boolean;
  vibrate: boolean;
  /** 0 is Sunday. */
  weekStart: number;
  use24h: boolean;
  theme: ThemePreference;
}

/** The device's regional settings, which supply the defaults that depend on the user's region. */
export interface RegionalSettings {
  timeZone: string;
  weekStart: number;
  use24h: boolean;
}

export function createDefaultSettings({ weekStart, use24h }: RegionalSettings): Settings {
  return {
    focusMin: 25,
    shortBreakMin: 5,
    longBreakMin: 15,
    intervalsBeforeLong: 4,
    keepAwake: false,
    defaultReminderOffsetMin: 10,
    alarmSound: true,
    vibrate: true,
    weekStart,
    use24h,
    theme: 'system',
  };
}
