import type { LocalNotification } from '../../src/services/notifier/notifier';

export const ALARM: LocalNotification = {
  id: 'reminder:2027-03-03:task',
  fireAt: '2027-03-03T13:50:00.000Z',
  wallClock: { date: '2027-03-03', time: '08:50' },
  title: 'Morning run',
  body: 'Starts in 10 min, at 09:00',
  alarm: true,
  vibrate: true,
  hasActions: true,
};

export const PHASE_END: LocalNotification = {
  id: 'timer:2027-03-03T10:25:00.400Z',
  fireAt: '2027-03-03T10:25:00.400Z',
  wallClock: null,
  title: 'Focus finished',
  body: 'Time for a short break',
  alarm: false,
  vibrate: false,
  hasActions: false,
};

export function buildContent(notification: LocalNotification) {
  const { title, body } = notification;
  return { title, body, data: { notification: JSON.stringify(notification) } };
}
