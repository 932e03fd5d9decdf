import * as fc from 'fast-check';

import { buildData, buildNow } from '../../../test/factories/plannerFactories';
import { buildPausedTimer, buildRunningTimer } from '../../../test/factories/timerFactories';
import { toZonedNow } from '../dates/zonedTime';
import type { PlannerData } from '../plannerData';
import {
  hasPartialTaskSession,
  linkTask,
  pauseTimer,
  runTimer,
  settleTimer,
  skipPhase,
  stopTimer,
  switchTask,
} from './timerChanges';
import type { TimerState } from './timerState';

function buildNowAt(time: string) {
  return buildNow(`2027-03-17 ${time}`);
}

function buildRunningData(overrides: Partial<TimerState> = {}) {
  return buildData({ timerState: buildRunningTimer(overrides) });
}

function listSessions({ history }: PlannerData) {
  return Object.values(history).flatMap((records) => records.focusSessions);
}

describe('settleTimer', () => {
  test('returns the same data before endsAt', () => {
    const data = buildRunningData();

    expect(settleTimer(data, buildNowAt('10:24:59'))).toBe(data);
  });

  test('saves a finished phase with its real end time', () => {
    const data = settleTimer(buildRunningData({ taskId: 'Deep work' }), buildNowAt('10:40'));

    expect(listSessions(data)).toEqual([
      {
        id: 'focus:2027-03-17T10:00:00.000Z',
        taskId: 'Deep work',
        phase: 'focus',
        plannedMin: 25,
        actualSec: 1500,
        date: '2027-03-17',
        startedAt: '2027-03-17T10:00:00.000Z',
        endedAt: '2027-03-17T10:25:00.000Z',
        completed: true,
      },
    ]);
  });

  test('leaves the next phase idle', () => {
    expect(settleTimer(buildRunningData(), buildNowAt('10:25')).timerState).toMatchObject({
      status: 'idle',
      phase: 'short',
      finishedPhase: 'focus',
      scheduledNotificationId: null,
    });
  });

  test('saves one session if the same timer is settled twice', () => {
    const settledData = settleTimer(buildRunningData(), buildNowAt('10:40'));

    const data = settleTimer(
      { ...settledData, timerState: buildRunningTimer() },
      buildNowAt('11:00'),
    );

    expect(listSessions(data)).toHaveLength(1);
  });

  test('dates a session that crosses midnight by its local start', () => {
    const times = { startedAt: '2027-03-18T03:50:00.000Z', endsAt: '2027-03-18T04:15:00.000Z' };

    const data = settleTimer(
      buildRunningData(times),
      buildNow('2027-03-18 08:00', 'America/New_York'),
    );

    expect(listSessions(data)).toMatchObject([{ date: '2027-03-17' }]);
  });

  test('derives the start of a restored timer that has no startedAt', () => {
    const data = settleTimer(buildRunningData({ startedAt: null }), buildNowAt('10:40'));

    expect(listSessions(data)).toMatchObject([{ startedAt: '2027-03-17T10:00:00.000Z' }]);
  });

  test('never finishes a paused phase', () => {
    const data = buildData({ timerState: buildPausedTimer() });

    expect(settleTimer(data, buildNow('2027-03-20 10:00'))).toBe(data);
  });
});

describe('stopTimer', () => {
  test('saves a kept session as incomplete', () => {
    const data = stopTimer(buildRunningData(), true, buildNowAt('10:10'));

    expect(listSessions(data)).toMatchObject([{ actualSec: 600, completed: false }]);
  });

  test('does not save a discarded session', () => {
    expect(listSessions(stopTimer(buildRunningData(), false, buildNowAt('10:10')))).toEqual([]);
  });

  test.each([
    ['10:00:59', 0],
    ['10:01:00', 1],
  ])('at %s saves %i sessions', (time, sessionCount) => {
    const data = stopTimer(buildRunningData(), true, buildNowAt(time));

    expect(listSessions(data)).toHaveLength(sessionCount);
  });

  test('excludes paused time', () => {
    const resumedData = runTimer(
      pauseTimer(buildRunningData(), buildNowAt('10:10')),
      null,
      buildNowAt('11:00'),
    );

    const data = stopTimer(resumedData, true, buildNowAt('11:05'));

    expect(listSessions(data)).toMatchObject([
      { actualSec: 900, startedAt: '2027-03-17T10:00:00.000Z' },
    ]);
  });

  test('resets the interval count', () => {
    const data = stopTimer(buildRunningData({ intervalIndex: 2 }), true, buildNowAt('10:10'));

    expect(runTimer(data, null, buildNowAt('10:11')).timerState?.intervalIndex).toBe(0);
  });
});

describe('skipPhase', () => {
  test('saves the elapsed time as incomplete', () => {
    const data = skipPhase(buildRunningData(), buildNowAt('10:10'));

    expect(listSessions(data)).toMatchObject([{ actualSec: 600, completed: false }]);
  });

  test('advances without marking the phase as finished', () => {
    const { timerState } = skipPhase(buildRunningData(), buildNowAt('10:10'));

    expect(timerState).toMatchObject({ status: 'idle', phase: 'short' });
    expect(timerState?.finishedPhase).toBeUndefined();
  });

  test('saves nothing for an idle phase', () => {
    const idleData = skipPhase(buildRunningData(), buildNowAt('10:00'));

    expect(listSessions(skipPhase(idleData, buildNowAt('11:00')))).toEqual([]);
  });
});

describe('switchTask', () => {
  test('saves a kept session for the previous task', () => {
    const data = switchTask(
      buildRunningData({ taskId: 'Read' }),
      'Write',
      true,
      buildNowAt('10:10'),
    );

    expect(listSessions(data)).toMatchObject([{ taskId: 'Read', actualSec: 600 }]);
  });

  test('restarts the interval for the new task', () => {
    const data = switchTask(
      buildRunningData({ intervalIndex: 2 }),
      'Write',
      true,
      buildNowAt('10:10'),
    );

    expect(data.timerState).toMatchObject({
      taskId: 'Write',
      intervalIndex: 2,
      endsAt: '2027-03-17T10:35:00.000Z',
    });
  });

  test('starts the next interval during a break', () => {
    const data = switchTask(
      buildRunningData({ phase: 'short' }),
      'Write',
      false,
      buildNowAt('10:10'),
    );

    expect(data.timerState).toMatchObject({ status: 'running', phase: 'focus', intervalIndex: 1 });
  });
});

test('linkTask does not restart the phase', () => {
  expect(linkTask(buildRunningData(), 'Read').timerState).toEqual(
    buildRunningTimer({ taskId: 'Read' }),
  );
});

test.each([
  [{ taskId: 'Read' }, '10:01', true],
  [{ taskId: 'Read' }, '10:00:59', false],
  [{ taskId: null }, '10:10', false],
  [{ taskId: 'Read', phase: 'short' }, '10:10', false],
] as const)('hasPartialTaskSession of %j at %s is %s', (overrides, time, expected) => {
  const timer = buildRunningTimer(overrides);

  expect(hasPartialTaskSession(timer, buildNowAt(time).epochMs)).toBe(expected);
});

test('any sequence of commands and clock jumps saves only consistent sessions', () => {
  const stepArbitrary = fc.record({
    command: fc.constantFrom('run', 'pause', 'skip', 'stop', 'switch'),
    offsetMs: fc.integer({ min: -600_000, max: 2_000_000 }),
  });
  let sessionCount = 0;

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 5, maxLength: 30 }), (steps) => {
      let data = buildData();
      let now = buildNowAt('10:00');
      for (const { command, offsetMs } of steps) {
        now = toZonedNow(now.epochMs + offsetMs, now.timeZone);
        data = settleTimer(data, now);
        data = {
          run: runTimer(data, null, now),
          pause: pauseTimer(data, now),
          skip: skipPhase(data, now),
          stop: stopTimer(data, true, now),
          switch: switchTask(data, 'Read', true, now),
        }[command];
      }

      for (const { actualSec, plannedMin, startedAt, endedAt } of listSessions(data)) {
        sessionCount += 1;
        expect(actualSec).toBeGreaterThanOrEqual(60);
        expect(actualSec).toBeLessThanOrEqual(plannedMin * 60);
        expect(actualSec * 1000).toBeLessThanOrEqual(Date.parse(endedAt) - Date.parse(startedAt));
      }
    }),
    { seed: 20270317 },
  );
  expect(sessionCount).toBeGreaterThan(0);
});
