import { buildData, buildNow } from '../../../test/factories/plannerFactories';
import { buildPausedTimer, buildRunningTimer } from '../../../test/factories/timerFactories';
import {
  advancePhase,
  applyPhaseLength,
  createTimer,
  getNextPhase,
  getRemainingSec,
  pausePhase,
  repairTimer,
  runPhase,
} from './timerTransitions';

const { settings } = buildData();

function toMs(time: string): number {
  return buildNow(`2027-03-17 ${time}`).epochMs;
}

test.each([
  ['focus', 0, 'short'],
  ['focus', 2, 'short'],
  ['focus', 3, 'long'],
  ['short', 0, 'focus'],
  ['long', 3, 'focus'],
] as const)('getNextPhase after %s at index %i is %s', (phase, intervalIndex, expectedPhase) => {
  expect(getNextPhase(buildRunningTimer({ phase, intervalIndex }), settings)).toBe(expectedPhase);
});

test('getNextPhase is a long break if intervalsBeforeLong is lowered below the index', () => {
  const timer = buildRunningTimer({ intervalIndex: 2 });

  expect(getNextPhase(timer, { ...settings, intervalsBeforeLong: 2 })).toBe('long');
});

test.each([
  ['focus', 1, 1],
  ['short', 1, 2],
  ['long', 3, 0],
] as const)(
  'advancePhase after %s changes index %i to %i',
  (phase, intervalIndex, expectedIndex) => {
    const timer = buildRunningTimer({ phase, intervalIndex });

    expect(advancePhase(timer, settings).intervalIndex).toBe(expectedIndex);
  },
);

test.each([
  ['10:00:00.001', 1500],
  ['10:06:18', 1122],
  ['10:40', 0],
  ['09:00', 1500],
])('getRemainingSec at %s is %i', (time, expectedSec) => {
  expect(getRemainingSec(buildRunningTimer(), toMs(time))).toBe(expectedSec);
});

test('runPhase sets endsAt and the notification id', () => {
  expect(runPhase(createTimer(settings, null), settings, toMs('10:00'))).toEqual(
    buildRunningTimer(),
  );
});

test('runPhase starts an idle phase with the current length setting', () => {
  const timer = runPhase(createTimer(settings, null), { ...settings, focusMin: 50 }, toMs('10:00'));

  expect(timer).toMatchObject({ plannedMin: 50, endsAt: '2027-03-17T10:50:00.000Z' });
});

test('runPhase resumes a paused phase with its own length', () => {
  const timer = runPhase(buildPausedTimer(), { ...settings, focusMin: 50 }, toMs('11:00'));

  expect(timer).toMatchObject({ plannedMin: 25, endsAt: '2027-03-17T11:15:00.000Z' });
});

test('runPhase does not restart a running phase', () => {
  const timer = buildRunningTimer();

  expect(runPhase(timer, settings, toMs('10:10'))).toBe(timer);
});

test('pausePhase stores the remaining time and clears the notification id', () => {
  expect(pausePhase(buildRunningTimer(), toMs('10:10'))).toEqual(buildPausedTimer());
});

test('applyPhaseLength changes an idle phase', () => {
  const timer = applyPhaseLength(createTimer(settings, null), { ...settings, focusMin: 50 });

  expect(timer.remainingSec).toBe(3000);
});

test('applyPhaseLength does not change a started phase', () => {
  const timer = buildPausedTimer();

  expect(applyPhaseLength(timer, { ...settings, focusMin: 50 })).toBe(timer);
});

test('repairTimer limits endsAt to the planned length after the clock moves backwards', () => {
  expect(repairTimer(buildRunningTimer(), toMs('08:00'))).toMatchObject({
    endsAt: '2027-03-17T08:25:00.000Z',
    scheduledNotificationId: 'timer:2027-03-17T08:25:00.000Z',
  });
});

test('repairTimer sets a missing notification id', () => {
  const timer = buildRunningTimer({ scheduledNotificationId: null });

  expect(repairTimer(timer, toMs('10:10'))).toEqual(buildRunningTimer());
});
