import type { IsoInstant } from '../dates/zonedTime';
import type { OccurrenceKey } from '../history/records';

/** A postponed reminder of one occurrence. */
export interface Snooze extends OccurrenceKey {
  fireAt: IsoInstant;
}
