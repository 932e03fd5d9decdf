import * as v from 'valibot';

import {
  type Settings,
  THEME_PREFERENCES,
  TIMER_SETTING_RANGES,
} from '../../domain/settings/settings';
import { REMINDER_OFFSET_RANGE_MIN } from '../../domain/tasks/task';
import { createIntegerSchema, weekdaySchema } from './primitives';

/** An absent or invalid setting takes its value from `defaults`. */
export function parseSettings(input: unknown, defaults: Settings): Settings {
  const createTimerSchema = (name: keyof typeof TIMER_SETTING_RANGES): v.GenericSchema<number> =>
    v.fallback(createIntegerSchema(TIMER_SETTING_RANGES[name]), defaults[name]);

  const settingsSchema = v.object({
    focusMin: createTimerSchema('focusMin'),
    shortBreakMin: createTimerSchema('shortBreakMin'),
    longBreakMin: createTimerSchema('longBreakMin'),
    intervalsBeforeLong: createTimerSchema('intervalsBeforeLong'),
    keepAwake: v.fallback(v.boolean(), defaults.keepAwake),
    defaultReminderOffsetMin: v.fallback(
      createIntegerSchema(REMINDER_OFFSET_RANGE_MIN),
      defaults.defaultReminderOffsetMin,
    ),
    alarmSound: v.fallback(v.boolean(), defaults.alarmSound),
    vibrate: v.fallback(v.boolean(), defaults.vibrate),
    weekStart: v.fallback(weekdaySchema, defaults.weekStart),
    use24h: v.fallback(v.boolean(), defaults.use24h),
    theme: v.fallback(v.picklist(THEME_PREFERENCES), defaults.theme),
  });
  return v.parse(v.fallback(settingsSchema, defaults), input);
}
