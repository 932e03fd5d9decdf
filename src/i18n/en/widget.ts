export const widget = {
  pickerLabel: 'Today',
  pickerDescription: 'See today’s tasks and how many are done.',
  title: 'Today',
  progress: '{{completedCount}} of {{totalCount}}',
  allDone: 'All done',
  more: '+{{count}} more',
  empty: { title: 'Nothing planned', hint: 'Tap to add a task' },
  stale: { title: 'Open Dayrung', hint: 'Tap to see your day' },
  spoken: {
    heading: 'Today, {{date}}',
    progress: '{{completedCount}} of {{totalCount}} done',
    timedTask: '{{title}} at {{time}}',
    completedTask: '{{task}}, done',
    openTask: '{{task}}, not done',
    more: '{{count}} more',
  },
} as const;
