import type { IsoInstant } from '../dates/zonedTime';
import type { OccurrenceKey } from '../history/records';

export const RENEWAL_ID = 'renewal';

const PHASE_END_ID_PREFIX = 'timer:';
const OCCURRENCE_ID_PATTERN = /^(reminder|snooze):(\d{4}-\d{2}-\d{2}):(.+)$/;

type OccurrenceKind = 'reminder' | 'snooze';

export type NotificationSubject =
  | { kind: OccurrenceKind; occurrence: OccurrenceKey }
  | { kind: 'phaseEnd' | 'renewal' | 'unknown'; occurrence?: undefined };

export function toNotificationId(kind: OccurrenceKind, { taskId, date }: OccurrenceKey): string {
  return `${kind}:${date}:${taskId}`;
}

export function toPhaseEndId(endsAt: IsoInstant): string {
  return `${PHASE_END_ID_PREFIX}${endsAt}`;
}

export function parseNotificationId(id: string): NotificationSubject {
  if (id === RENEWAL_ID) return { kind: 'renewal' };
  if (id.startsWith(PHASE_END_ID_PREFIX)) return { kind: 'phaseEnd' };
  const [, kind, date, taskId] = OCCURRENCE_ID_PATTERN.exec(id) ?? [];
  if (!date || !taskId) return { kind: 'unknown' };
  return { kind: kind === 'snooze' ? 'snooze' : 'reminder', occurrence: { taskId, date } };
}
