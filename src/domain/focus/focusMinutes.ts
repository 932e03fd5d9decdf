import { type IsoDate, toIsoMonth } from '../dates/calendar';
import { SECONDS_PER_MINUTE } from '../dates/localTime';
import type { History, HistoryRecords } from '../history/history';
import { memoizeByReference } from '../memoizeByReference';

interface FocusSeconds {
  byDate: Map<IsoDate, number>;
  byTaskId: Map<string | null, number>;
}

const indexFocusSeconds = memoizeByReference(
  (sessions: HistoryRecords['focusSessions']): FocusSeconds => {
    const { byDate, byTaskId }: FocusSeconds = { byDate: new Map(), byTaskId: new Map() };
    for (const { phase, date, taskId, actualSec } of sessions) {
      if (phase !== 'focus') continue;
      byDate.set(date, (byDate.get(date) ?? 0) + actualSec);
      byTaskId.set(taskId, (byTaskId.get(taskId) ?? 0) + actualSec);
    }
    return { byDate, byTaskId };
  },
);

export function toWholeMinutes(durationSec: number): number {
  return Math.round(durationSec / SECONDS_PER_MINUTE);
}

/** Sums the focus phases of one task. `history` must be fully loaded. */
export function sumFocusMinutes(history: History, taskId: string): number {
  const totalSec = Object.values(history).reduce(
    (sum, { focusSessions }) => sum + (indexFocusSeconds(focusSessions).byTaskId.get(taskId) ?? 0),
    0,
  );
  return toWholeMinutes(totalSec);
}

/** Sums the focus phases that started on `date`. */
export function sumDayFocusMinutes(history: History, date: IsoDate): number {
  const sessions = history[toIsoMonth(date)]?.focusSessions;
  return sessions ? toWholeMinutes(indexFocusSeconds(sessions).byDate.get(date) ?? 0) : 0;
}
