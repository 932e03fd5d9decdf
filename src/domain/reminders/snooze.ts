import { MS_PER_MINUTE } from '../dates/calendar';
import { type IsoInstant, toIsoInstant, type ZonedNow } from '../dates/zonedTime';
import { isSameOccurrence, type OccurrenceKey } from '../history/records';
import { isWithinDeliveryDelay } from './deliveryDelay';

export const SNOOZE_MIN = 10;

/** A postponed reminder of one occurrence. */
export interface Snooze extends OccurrenceKey {
  fireAt: IsoInstant;
}

/** Replaces an earlier snooze of the same occurrence. */
export function addSnooze(snoozes: Snooze[], occurrence: OccurrenceKey, now: ZonedNow): Snooze[] {
  const { taskId, date } = occurrence;
  const fireAt = toIsoInstant(now.epochMs + SNOOZE_MIN * MS_PER_MINUTE);
  const otherSnoozes = snoozes.filter((snooze) => !isSameOccurrence(snooze, occurrence));
  return [...otherSnoozes, { taskId, date, fireAt }];
}

export function isSnoozeExpired({ fireAt }: Snooze, now: ZonedNow): boolean {
  const fireAtMs = Date.parse(fireAt);
  return fireAtMs <= now.epochMs && !isWithinDeliveryDelay(fireAtMs, now);
}
