import { DateTime } from 'luxon';

import type { PlannerData } from '../../src/domain/plannerData';
import type { Task } from '../../src/domain/tasks/task';

// A naive model of the pending list. It shares no code with the planner.

const HORIZON_DAY_COUNT = 14;
const MAX_PENDING_COUNT = 60;
/** Longer than the farthest date that the property test generates. */
const SEARCH_DAY_COUNT = 130;

interface Entry {
  id: string;
  fireAtMs: number;
}

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function isDue(task: Task, day: DateTime, date: string): boolean {
  if (task.kind === 'oneTime') return task.date === date;
  const { recurrence, paused } =
    task.scheduleHistory.find(({ endDate }) => date <= endDate) ?? task;
  if (paused || date < recurrence.startDate) return false;
  switch (recurrence.mode) {
    case 'daily':
      return true;
    case 'weekdays':
      return recurrence.weekdays.includes(day.weekday % 7);
    case 'interval':
      return day.diff(parseDate(recurrence.startDate), 'days').days % recurrence.everyNDays === 0;
    case 'monthly':
      return day.day === Math.min(recurrence.dayOfMonth, day.daysInMonth!);
  }
}

function isOpen({ history }: PlannerData, task: Task, day: DateTime, date: string): boolean {
  if (!task.reminderEnabled || task.paused || !isDue(task, day, date)) return false;
  return !Object.values(history)
    .flatMap(({ completions, skips }) => [...completions, ...skips])
    .some((mark) => mark.taskId === task.id && mark.date === date);
}

function getFireAtMs(task: Task, date: string, zone: string): number {
  const start = DateTime.fromISO(`${date}T${task.startTime}`, { zone });
  const firstStart = DateTime.min(start, ...start.getPossibleOffsets());
  return firstStart.minus({ minutes: task.reminderOffsetMin }).toMillis();
}

function sortEntries(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => a.fireAtMs - b.fireAtMs || (a.id < b.id ? -1 : 1));
}

/** Returns the id and fire time of each notification that must be pending, in time order. */
export function listExpectedEntries(data: PlannerData, nowMs: number, zone: string): Entry[] {
  const today = parseDate(DateTime.fromMillis(nowMs, { zone }).toISODate()!);
  const candidates: Entry[] = [];
  const omitted: Entry[] = [];

  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    const day = today.plus({ days: dayOffset });
    const date = day.toISODate()!;
    for (const task of data.tasks.filter((candidate) => isOpen(data, candidate, day, date))) {
      const isCandidate = dayOffset < HORIZON_DAY_COUNT || task.kind === 'oneTime';
      // Only the earliest omitted reminder matters, and it is among the first few.
      if (!isCandidate && omitted.length > 2 * data.tasks.length) continue;
      const entry = { id: `reminder:${date}:${task.id}`, fireAtMs: getFireAtMs(task, date, zone) };
      if (entry.fireAtMs > nowMs) (isCandidate ? candidates : omitted).push(entry);
    }
  }
  for (const { taskId, date, fireAt } of data.snoozes) {
    const task = data.tasks.find(({ id }) => id === taskId);
    if (task && isOpen(data, task, parseDate(date), date) && Date.parse(fireAt) > nowMs) {
      candidates.push({ id: `snooze:${date}:${taskId}`, fireAtMs: Date.parse(fireAt) });
    }
  }

  const endsAt = data.timerState?.endsAt;
  const reserved: Entry[] =
    endsAt && Date.parse(endsAt) > nowMs
      ? [{ id: `timer:${endsAt}`, fireAtMs: Date.parse(endsAt) }]
      : [];
  sortEntries(candidates);
  const countPending = () => reserved.length + candidates.length + Math.min(omitted.length, 1);
  while (countPending() > MAX_PENDING_COUNT) omitted.push(candidates.pop()!);
  const [firstOmitted] = sortEntries(omitted);
  if (firstOmitted) reserved.push({ id: 'renewal', fireAtMs: firstOmitted.fireAtMs });
  return sortEntries([...reserved, ...candidates]);
}

export function toSortedEntries(notifications: { id: string; fireAt: string }[]): Entry[] {
  return sortEntries(notifications.map(({ id, fireAt }) => ({ id, fireAtMs: Date.parse(fireAt) })));
}
