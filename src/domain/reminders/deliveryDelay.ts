import { MS_PER_MINUTE } from '../dates/calendar';
import type { ZonedNow } from '../dates/zonedTime';

/** Without exact alarms, Android delivers a notification up to an hour late. */
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE;

/** True if `fireAtMs` has passed, but so recently that the system may still deliver. */
export function isWithinDeliveryDelay(fireAtMs: number, now: ZonedNow): boolean {
  const delayMs = now.epochMs - fireAtMs;
  return delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS;
}
