export const loopImport = {
  title: 'Import from Loop',
  rowHint: 'Habits from Loop Habit Tracker',
  intro: {
    title: 'Keep your streaks',
    message:
      'Your habits from Loop Habit Tracker become routines, with their history. What you already have here stays.',
    stepsTitle: 'How it works',
    steps: {
      export: { label: 'Export from Loop', hint: 'In its Settings, tap “Export as CSV”.' },
      choose: {
        label: 'Choose the zip file',
        hint: 'Save it to your phone. No need to unpack it.',
      },
      review: { label: 'Check and import', hint: 'Nothing changes until you confirm.' },
    },
    choose: 'Choose file',
  },
  readProgress: 'Reading your habits',
  refusedTitle: 'This file can’t be imported',
  review: {
    title_one: '1 habit found',
    title_other: '{{count}} habits found',
    message:
      'Untick any that you don’t want. Loop’s file has no times or reminders, so add those afterwards.',
    upToDateMessage: 'Everything in this file has been imported already.',
    unmatchedFiles: 'These files belong to no habit in Habits.csv and are left out: {{fileNames}}.',
    alreadyImported: 'Already imported',
    leftOut: 'Left out',
    noHistory: 'No history in the file',
    history_one: '1 day done since {{date}}',
    history_other: '{{count, number}} days done since {{date}}',
    newDays_zero: 'No new days',
    newDays_one: '1 new day',
    newDays_other: '{{count, number}} new days',
    frequency_one: 'In Loop: once in {{intervalDays}} days. Choose the days:',
    frequency_other: 'In Loop: {{count}} times in {{intervalDays}} days. Choose the days:',
    weekdaysLabel: 'Days for {{title}}',
    noWeekday: 'No days chosen',
    weekdayRequired: 'Choose at least one day for “{{title}}”.',
    import_zero: 'Import',
    import_one: 'Import 1 habit',
    import_other: 'Import {{count}} habits',
  },
  notices: {
    archived: 'Archived in Loop, so it starts out paused.',
    titleShortened: 'The name is shortened to {{count}} characters.',
    notesShortened: 'The question and description are shortened to {{count}} characters.',
    amounts: 'Amounts are left out. A day with any amount counts as done.',
    atLeast: 'Amounts are left out. A day with at least {{target}} counts as done.',
    atMost: 'Amounts are left out. A day with at most {{target}} counts as done.',
    periodTarget: 'In Loop that target was for {{count}} days together, so your streak may differ.',
    entryNotes_one: '1 note on a day is left out.',
    entryNotes_other: '{{count, number}} notes on days are left out.',
    futureMarks_one: '1 day in the future is left out.',
    futureMarks_other: '{{count, number}} days in the future are left out.',
    category: 'The category “{{category}}” is left out.',
    conflicts_one: '1 day differs from the file and stays as it is in Dayrung.',
    conflicts_other: '{{count, number}} days differ from the file and stay as they are in Dayrung.',
  },
  importProgress: 'Importing your habits',
  failedTitle: 'Nothing was imported',
  failedMessage:
    'Your habits could not be saved. Check that your phone has some free space, then try again.',
  done: {
    title_one: '1 habit imported',
    title_other: '{{count}} habits imported',
    message: 'You’ll find each one under Repeating, where you can add a time or a reminder.',
    showRoutines: 'See your routines',
  },
  location: '{{fileName}}, row {{rowNumber}}',
  errors: {
    empty: 'The file is empty. In Loop’s Settings, choose “Export as CSV” again.',
    tooLarge: 'The file is larger than {{limitMb}} MB, so it is not an export from Loop.',
    sqlite:
      'This looks like Loop’s full backup, which Dayrung can’t read. In Loop’s Settings, choose “Export as CSV” instead.',
    json: 'This is not an export from Loop. If it is a Dayrung backup, use “Restore from a backup” in Settings.',
    notZip:
      'This is not a zip file. Choose the whole zip file that Loop’s “Export as CSV” makes, not a file from inside it.',
    damagedZip:
      'The zip file is cut short, damaged or protected by a password. Export it from Loop again.',
    contentTooLarge:
      'The file holds more history than Dayrung can import at once. Remove the folders of habits that you no longer need from the zip file, then try again.',
    noHabitsFile:
      'This zip file has no Habits.csv. Choose the one that Loop’s “Export as CSV” makes.',
    duplicateFile:
      'The zip file has a second copy of a file: {{fileName}}. Remove one of them, or export from Loop again.',
    noHabits: 'This export has no habits in it.',
    notUtf8:
      '{{fileName}} is not UTF-8 text. Save it from your spreadsheet as “CSV UTF-8”, or use Loop’s original export.',
    missingColumns:
      '{{fileName}} lacks the columns for each habit’s position, name and frequency. Use Loop’s original export.',
    unbalancedQuotes:
      '{{location}}: a quotation mark is missing or out of place. Correct it, or use Loop’s original export.',
    invalidValue:
      '{{location}}: “{{value}}” is not a value that Loop writes there. Correct it, or use Loop’s original export.',
    emptyValue: '{{location}}: a value is missing. Fill it in, or use Loop’s original export.',
    ambiguousNumber:
      '{{location}}: the number “{{value}}” can be read in two ways. Write it without a thousands separator and with at most two decimals, or use Loop’s original export.',
    invalidDate:
      '{{location}}: “{{value}}” is not a date, or is written differently from the other dates. Write dates as year-month-day, like 2027-03-17, or use Loop’s original export.',
    ambiguousDate:
      '{{location}}: the date “{{value}}” is ambiguous, because its day and month can be read in more than one order. Write dates as year-month-day, like 2027-03-17, or use Loop’s original export.',
    duplicatePosition:
      '{{location}}: two habits have the position {{value}}. Correct it, or use Loop’s original export.',
    conflictingDate:
      '{{location}}: {{value}} appears twice, with different values. Remove one of the rows, or use Loop’s original export.',
  },
} as const;
