export const progress = {
  title: 'Progress',
  range: { label: 'Period', days7: '7 days', days30: '30 days', weeks12: '12 weeks' },
  dateRange: '{{start}}–{{end}}',
  dateRangeAcrossMonths: '{{start}} – {{end}}',
  thisWeek: 'This week',
  weekOf: 'Week of {{date}}',
  valueLabel: '{{period}}: {{value}}',
  empty: { title: 'No progress yet', message: 'Complete a task to start your chart.' },
  completion: {
    title: 'Completion',
    total: '{{completedCount, number}} of {{dueCount, number}}',
    done: '{{completedCount}} of {{dueCount}} done',
    nothingDue: 'Nothing due',
    nothingDueInRange: 'Nothing was due in this period.',
    firstDay: 'Each day adds a bar.',
  },
  focus: {
    title: 'Focus minutes',
    empty: 'No focus time in this period. Start a timer from Today.',
  },
  streaks: {
    title: 'Streaks',
    label: '{{title}}, current streak {{currentStreak}}, best {{bestStreak}}',
    best: 'Best {{value, number}}',
    loading: 'Counting your streaks…',
    empty: 'Add a repeating task to start a streak.',
  },
} as const;
