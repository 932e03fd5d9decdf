import type { IsoDate } from '../../domain/dates/calendar';
import type { TaskStatus } from '../../domain/tasks/taskStatus';

/** A status as the history shows it: an open occurrence is `missed` once its day is over. */
export type DayState = Exclude<TaskStatus, 'open'> | 'missed' | 'pending';

export function toDayState(status: TaskStatus, date: IsoDate, today: IsoDate): DayState {
  if (status !== 'open') return status;
  return date < today ? 'missed' : 'pending';
}
