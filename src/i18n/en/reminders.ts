export const reminders = {
  banner: {
    title: 'Notifications are off',
    message: 'Reminders and timer alerts can’t reach you.',
  },
  openSystemSettings: 'Open system settings',
  startsNow: 'Starts now, at {{time}}',
  startsLater: 'Starts in {{duration}}, at {{time}}',
  snoozed: 'Snoozed · Planned for {{time}}',
  renewal: {
    title: 'Open Dayrung to keep your reminders coming',
    body: 'A task is coming up, and its reminder isn’t set yet.',
  },
  nextPhase: {
    focus: 'Time to focus',
    short: 'Time for a short break',
    long: 'Time for a long break',
  },
  actions: {
    done: 'Done',
    snooze: 'Snooze {{minutes}} min',
  },
  confirmations: {
    done: '“{{title}}” is done',
    snooze: '“{{title}}” snoozed for {{minutes}} min',
  },
  channels: {
    plain: 'Reminders without vibration',
    plainVibrating: 'Reminders',
    alarm: 'Alarms without vibration',
    alarmVibrating: 'Alarms',
  },
} as const;
