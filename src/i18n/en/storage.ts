export const storage = {
  loadingHistory: 'Loading your history…',
  tryAgain: 'Try again',
  saveFailed: {
    title: 'Changes not saved',
    message: 'Your phone may be out of space. Keep Dayrung open until saving works.',
  },
  damage: {
    title: 'Some data could not be read',
    records_one: '{{count, number}} entry is damaged.',
    records_other: '{{count, number}} entries are damaged.',
    months: 'History is missing for {{months}}.',
    retained: 'Nothing was deleted, and everything else is fine.',
  },
  loadFailed: {
    title: 'Your data could not be read',
    message: 'Nothing has been changed or deleted. Trying again often helps.',
    newerTitle: 'Update Dayrung',
    newerMessage: 'Your data was saved by a newer version of the app. It has not been changed.',
    stillFailing: 'Your data still could not be read.',
    actionFailed: 'That did not work. Please try again.',
    restore: 'Restore the last good copy',
    restoreTitle: 'Restore the last good copy?',
    restoreMessage:
      'Your data goes back to how it was on {{date}}. Later changes are lost, so you may want to save the data as a file first.',
    restoreConfirm: 'Restore',
    saveFile: 'Save the data as a file',
    reset: 'Reset data',
    resetTitle: 'Reset all data?',
    resetMessage: 'All tasks, history and settings are deleted for good. It can’t be undone.',
    resetConfirm: 'Reset',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Your tasks and history are safe.',
  },
} as const;
