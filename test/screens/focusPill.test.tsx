import { screen } from '@testing-library/react-native';

import { openFocusScreen, PILL_NAME } from '../drivers/focusScreen';
import { advanceTime, pressButton, renderApp } from '../drivers/renderApp';
import { buildPausedTimer, buildRunningTimer } from '../factories/timerFactories';

const RUNNING = { data: { timerState: buildRunningTimer() } };
const PAUSED = { data: { timerState: buildPausedTimer() } };

test('the pill is absent after Focus is closed without Start', async () => {
  await openFocusScreen();

  await pressButton('Minimise');

  expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: PILL_NAME })).toBeNull();
});

test('the pill opens Focus', async () => {
  await renderApp(PAUSED);

  await pressButton(PILL_NAME);

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('the pill pauses the timer', async () => {
  await renderApp({ ...RUNNING, now: '2027-03-17 10:10' });

  await pressButton('Pause timer');

  expect(screen.getByLabelText('Open timer, 15:00, Paused · Focus')).toBeOnTheScreen();
});

test('the pill starts the break after a finished focus', async () => {
  await renderApp({ ...RUNNING, now: '2027-03-17 10:40' });

  await pressButton('Start timer');

  expect(screen.getByLabelText('Open timer, 05:00, Short break')).toBeOnTheScreen();
});

test('the pill does not update while Focus covers it', async () => {
  await openFocusScreen(RUNNING);
  const pill = screen.getByLabelText(PILL_NAME, { includeHiddenElements: true });
  expect(pill).toHaveTextContent(/^14:59/);

  await advanceTime(5000);

  expect(pill).toHaveTextContent(/^14:59/);
});
