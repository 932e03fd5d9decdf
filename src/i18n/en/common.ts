export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  minimize: 'Minimise',
  presets: 'Quick choices',
  labelWithValue: '{{label}}, {{value}}',
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    noDate: 'No date',
  },
  time: {
    hour: 'Hour',
    minute: 'Minute',
    period: 'AM or PM',
    am: 'AM',
    pm: 'PM',
  },
  number: {
    decrease: 'Decrease',
    increase: 'Increase',
    rangeError: 'Enter a whole number from {{min}} to {{max}}.',
  },
} as const;
