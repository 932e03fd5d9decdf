import { parseNotificationId, toNotificationId } from './notificationId';

test.each(['reminder', 'snooze'] as const)('a %s id keeps a task id that has colons', (kind) => {
  const occurrence = { taskId: 'loop:12:30', date: '2027-03-03' };

  expect(parseNotificationId(toNotificationId(kind, occurrence))).toEqual({ kind, occurrence });
});

test.each([
  ['timer:2027-03-03T10:25:00.000Z', 'phaseEnd'],
  ['renewal', 'renewal'],
  ['reminder:today:1', 'unknown'],
])('%s has the kind %s', (id, kind) => {
  expect(parseNotificationId(id)).toEqual({ kind });
});
