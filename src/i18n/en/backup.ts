export const backup = {
  acknowledge: 'OK',
  keepOpen: 'Keep Dayrung open until this is done.',
  dateRange: '{{start}} – {{end}}',
  export: {
    label: 'Back up to a file',
    neverHint: 'No backup yet',
    lastHint: 'Last backup: {{date}}',
    progress: 'Preparing your backup',
    incompleteTitle: 'Part of your history is missing',
    incompleteMessage:
      'Dayrung could not read your history for {{months}}, so the backup does not include it. Everything else is in the file. Keep your older backups too.',
    failedTitle: 'The backup was not made',
    failedMessage: 'Check that your phone has some free space, then try again.',
    tooLargeMessage:
      'Your data has grown past {{limitMb}} MB, the most that a backup can hold. Delete a routine that you no longer need, then try again.',
  },
  restore: {
    label: 'Restore from a backup',
    readProgress: 'Reading the backup',
    previewTitle: 'Restore this backup?',
    replacesData:
      'It replaces all your tasks, history and settings. You can bring them back from Settings afterwards.',
    replacesNothing: 'It puts these tasks, their history and your settings on this phone.',
    confirm: 'Restore',
    progress: 'Restoring your data',
    doneTitle: 'Backup restored',
    doneMessage: 'Your tasks, history and settings now match the backup.',
    refusedTitle: 'This file can’t be restored',
    failedTitle: 'Nothing was restored',
    failedMessage:
      'Your data is as it was. Check that your phone has some free space, then try again.',
  },
  summary: {
    routineCount: 'Routines',
    todoCount: 'To-dos',
    completionCount: 'Completions',
    focusSessionCount: 'Focus sessions',
    history: 'History',
    unreadableRecords_one: '1 entry in this file can’t be read and will not appear.',
    unreadableRecords_other:
      '{{count, number}} entries in this file can’t be read and will not appear.',
    unreadableMonths: 'History for {{months}} could not be read when this backup was made.',
  },
  replaced: {
    label: 'Bring back replaced data',
    hint: 'As it was on {{date}} at {{time}}',
    title: 'Bring back your earlier data?',
    message:
      'Your tasks, history and settings go back to how they were on {{date}} at {{time}}. What you have now is kept in their place, so you can switch again.',
    confirm: 'Bring back',
    doneTitle: 'Your earlier data is back',
    doneMessage: 'Your tasks, history and settings are as they were on {{date}} at {{time}}.',
    failedMessage:
      'The earlier data could not be read or saved, and your current data is as it was. Try again.',
  },
  unchanged: '{{cause}} Your data has not changed.',
  errors: {
    unreadable:
      'Dayrung could not open the file. If it is in cloud storage, download it to your phone and try again.',
    empty: 'The file is empty. Choose another backup.',
    tooLarge: 'The file is larger than {{limitMb}} MB, so it is not a Dayrung backup.',
    zip: 'This is a zip file, and a backup is a .json file. If it comes from Loop Habit Tracker, use “Import from Loop” in Settings.',
    sqlite:
      'This is a database file, not a Dayrung backup. If it comes from Loop Habit Tracker, choose “Export as CSV” there, then “Import from Loop” here.',
    notUtf8:
      'This is not a Dayrung backup, or it was cut short or saved again as something other than UTF-8 text. Choose the original backup.',
    invalidJson: 'The file is cut short or damaged. Copy it again, or choose another backup.',
    notBackup:
      'This is not a Dayrung backup. Look for a file whose name starts with “dayrung-backup”.',
    newerVersion: 'A newer version of Dayrung made this backup. Update the app, then try again.',
    rawExport:
      'This is the rescue file from the error screen. It holds damaged data for repair and is not a backup.',
    listsSegments:
      'This file was copied from the app’s own storage and lacks the older history. Choose a file made with “Back up to a file”.',
    noReadableRecord: 'Nothing in this backup can be read. Choose another backup.',
  },
} as const;
