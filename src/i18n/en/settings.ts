export const settings = {
  title: 'Settings',
  timer: {
    title: 'Focus timer',
    focusMin: 'Focus',
    shortBreakMin: 'Short break',
    longBreakMin: 'Long break',
    intervalsBeforeLong: 'Intervals before long break',
    minuteRange: '{{min}} to {{max}} minutes',
    intervalRange: '{{min}} to {{max}} intervals',
    keepAwake: 'Keep screen on',
  },
  reminders: {
    title: 'Reminders',
    permission: 'Notifications',
    allowed: 'Allowed',
    off: 'Off',
    notRequested: 'Not asked yet',
    defaultOffset: 'Default reminder',
    alarmSound: 'Alarm sound',
    vibration: 'Vibration',
    coverage: {
      noReminders: 'You have no upcoming reminders.',
      complete: 'All your upcoming reminders are scheduled.',
      throughDate:
        'Reminders are scheduled through {{date}}. Each time you open Dayrung, it schedules the next ones.',
      untilTimeToday:
        'Reminders are scheduled until {{time}} today. Each time you open Dayrung, it schedules the next ones.',
      notRequested: 'Dayrung asks for permission when you first set a reminder or start the timer.',
      off: 'Reminders and timer alerts can’t reach you until you allow notifications in the system settings.',
    },
  },
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    weekStart: 'Week starts on',
    use24h: '24-hour clock',
  },
  data: {
    title: 'Data',
    deleteAll: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteMessage:
      'This removes every task, all history, your reminders and your settings from this phone. It can’t be undone.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    deleteConfirm: 'Delete everything',
    deleteFailed: 'Some data could not be deleted. Try again.',
  },
  about: {
    title: 'About',
    privacy: 'Your data stays on this phone',
    privacyStatement: 'Dayrung has no account, ads or analytics. It collects and shares nothing.',
    version: 'Version',
  },
} as const;
