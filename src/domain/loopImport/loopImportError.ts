export type LoopImportErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'sqlite'
  | 'json'
  | 'notZip'
  | 'damagedZip'
  | 'contentTooLarge'
  | 'noHabitsFile'
  | 'duplicateFile'
  | 'noHabits'
  | 'notUtf8'
  | 'missingColumns'
  | 'unbalancedQuotes'
  | 'invalidValue'
  | 'ambiguousNumber'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'duplicatePosition'
  | 'conflictingDate';

export interface ErrorLocation {
  fileName?: string;
  /** Counts from 1, as a spreadsheet does. */
  rowNumber?: number;
  value?: string;
}

/** The file cannot be imported. `location` holds user text, so the message omits it. */
export class LoopImportError extends Error {
  constructor(
    readonly code: LoopImportErrorCode,
    readonly location: ErrorLocation = {},
  ) {
    super(`The Loop export was rejected with code ${code}.`);
    this.name = 'LoopImportError';
  }
}
