import type { IsoDate } from '../dates/calendar';
import type { Mark } from '../history/marks';
import { ENTRY_VALUES, type LoopEntry } from './checkmarksFile';
import type { Target } from './habitsFile';

const AMOUNT_SCALE = 1000;

/** The entries of one habit, in this app's terms. */
export interface HabitHistory {
  /** Oldest first. */
  marks: Map<IsoDate, Mark>;
  /** The first and last date with data, missed dates included. Null without any. */
  dateRange: { startDate: IsoDate; endDate: IsoDate } | null;
  hasAmounts: boolean;
  noteCount: number;
  /** Completions and skips after today, which are not imported. */
  futureMarkCount: number;
}

function meetsTarget(value: number, target: Target): boolean {
  const amount = value / AMOUNT_SCALE;
  return target.type === 'atLeast' ? amount >= target.value : amount <= target.value;
}

function toMark({ date, value }: LoopEntry, target: Target | null, today: IsoDate): Mark | null {
  switch (value) {
    case ENTRY_VALUES.UNKNOWN:
      return null;
    case ENTRY_VALUES.YES_MANUAL:
      return 'done';
    case ENTRY_VALUES.SKIP:
      return 'skipped';
    case ENTRY_VALUES.YES_AUTO:
      // Loop derives this value from its frequency, which the new schedule replaces from today.
      return date < today ? 'skipped' : null;
    case ENTRY_VALUES.NO:
      // Loop also writes an amount of zero as NO, and zero meets every upper limit.
      return target?.type === 'atMost' ? 'done' : null;
    default:
      return target === null || meetsTarget(value, target) ? 'done' : null;
  }
}

/** `entries` must be sorted oldest first. */
export function toHabitHistory(
  entries: LoopEntry[],
  target: Target | null,
  today: IsoDate,
): HabitHistory {
  const marks = new Map<IsoDate, Mark>();
  let futureMarkCount = 0;
  for (const entry of entries) {
    const mark = toMark(entry, target, today);
    if (mark === null) continue;
    if (entry.date > today) futureMarkCount += 1;
    else marks.set(entry.date, mark);
  }

  const knownEntries = entries.filter(
    ({ date, value }) => date <= today && value !== ENTRY_VALUES.UNKNOWN,
  );
  const startDate = knownEntries[0]?.date;
  const endDate = knownEntries.at(-1)?.date;
  return {
    marks,
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    hasAmounts: entries.some(({ value }) => value > ENTRY_VALUES.SKIP),
    noteCount: entries.filter((entry) => entry.hasNote).length,
    futureMarkCount,
  };
}

export function listCompletedDates(marks: ReadonlyMap<IsoDate, Mark>): IsoDate[] {
  return [...marks.keys()].filter((date) => marks.get(date) === 'done');
}
