import { SECONDS_PER_MINUTE } from '../../domain/dates/localTime';

/** Returns "18:42". The longest phase is 90 minutes, so there is no hours field. */
export function formatCountdown(remainingSec: number): string {
  const fields = [Math.floor(remainingSec / SECONDS_PER_MINUTE), remainingSec % SECONDS_PER_MINUTE];
  return fields.map((field) => String(field).padStart(2, '0')).join(':');
}
