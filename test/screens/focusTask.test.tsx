import { fireEvent, screen } from '@testing-library/react-native';

import type { TimerState } from '../../src/domain/focus/timerState';
import { openFocusScreen, PILL_NAME } from '../drivers/focusScreen';
import { advanceTime, press, pressButton, renderApp, runRowAction } from '../drivers/renderApp';
import { readStoredDocument } from '../drivers/storedDocument';
import { buildRepeatingTask } from '../factories/plannerFactories';
import { buildPausedTimer, buildRunningTimer } from '../factories/timerFactories';

const TASKS = ['Read', 'Write'].map((title) => buildRepeatingTask({ title }));
const READ_TIMER = buildPausedTimer({ taskId: 'Read' });

async function startFocusOn(title: string, timerState: TimerState | null, time = '10:10') {
  const device = await renderApp({ now: `2027-03-17 ${time}`, data: { tasks: TASKS, timerState } });
  await runRowAction(title, 'Start focus');
  return device;
}

function expectTimer(title: string, countdown: string) {
  expect(screen.getByRole('button', { name: `Task, ${title}` })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(countdown);
  expect(screen.queryByTestId('dialog')).toBeNull();
}

describe('Start focus', () => {
  test('starts the timer at once', async () => {
    await startFocusOn('Read', null);

    expectTimer('Read', '25:00');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('only shows a timer that already belongs to the task', async () => {
    await startFocusOn('Read', READ_TIMER);

    expectTimer('Read', '15:00');
  });

  test('on another task saves the partial session if the user keeps it', async () => {
    const device = await startFocusOn('Write', READ_TIMER);

    await pressButton('Keep session');

    expect(readStoredDocument(device).focusSessions).toMatchObject([
      { taskId: 'Read', actualSec: 600 },
    ]);
    expectTimer('Write', '25:00');
  });

  test('on another task saves nothing if the user discards the session', async () => {
    const device = await startFocusOn('Write', READ_TIMER);

    await pressButton('Discard session');

    expect(readStoredDocument(device).focusSessions).toEqual([]);
    expectTimer('Write', '25:00');
  });

  test('on another task changes nothing if the user cancels', async () => {
    await startFocusOn('Write', READ_TIMER);

    await pressButton('Cancel');

    expectTimer('Read', '15:00');
  });

  test('on another task does not ask between two phases', async () => {
    await startFocusOn('Write', buildRunningTimer({ taskId: 'Read' }), '10:40');

    expectTimer('Write', '25:00');
  });

  test('does not start the timer again after Stop', async () => {
    await startFocusOn('Read', null);

    await pressButton('Stop');
    await pressButton('Stop timer');

    expect(screen.queryByRole('button', { name: PILL_NAME })).toBeNull();
  });
});

describe('task picker', () => {
  test('links the task that was chosen before Start', async () => {
    await openFocusScreen({ data: { tasks: TASKS } });

    await pressButton('Choose a task');
    await press('radio', /^Write/);
    await pressButton('Start');
    await pressButton('Minimise');

    expect(screen.getByText('Focus · Write')).toBeOnTheScreen();
  });

  test('links a timer that has no task without restarting it', async () => {
    await openFocusScreen({ data: { tasks: TASKS, timerState: buildPausedTimer() } });

    await pressButton('Choose a task');
    await press('radio', /^Write/);

    expectTimer('Write', '15:00');
  });

  test('asks before it replaces a task that has a partial session', async () => {
    await openFocusScreen({ data: { tasks: TASKS, timerState: READ_TIMER } });

    await pressButton('Task, Read');
    await press('radio', /^Write/);

    expect(screen.getByText(/focused on “Read” for 10 min/)).toBeOnTheScreen();
  });

  test('closes in an earlier frame than the one that opens the confirmation', async () => {
    await openFocusScreen({ data: { tasks: TASKS, timerState: READ_TIMER } });
    await pressButton('Task, Read');

    fireEvent.press(screen.getByRole('radio', { name: /^Write/ }));

    expect(screen.queryByTestId('dialog')).toBeNull();
    await advanceTime();
  });

  test('unlinks the task', async () => {
    await openFocusScreen({ data: { tasks: TASKS, timerState: READ_TIMER } });

    await pressButton('Task, Read');
    await press('radio', 'No task');

    expect(screen.getByRole('button', { name: 'Choose a task' })).toBeOnTheScreen();
  });
});
