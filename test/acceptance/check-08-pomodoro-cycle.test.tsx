import { screen } from '@testing-library/react-native';

import { openFocusScreen } from '../drivers/focusScreen';
import { pressButton, resumeAppAt, setForeground } from '../drivers/renderApp';

async function startTimer() {
  const device = await openFocusScreen({ now: '2027-03-17 10:00' });
  await pressButton('Start');
  return device;
}

test('check 8: a notification arrives at the phase end while the app is in the background', async () => {
  const device = await startTimer();
  await setForeground(device, false);

  device.setTime('2027-03-17 10:25:00');
  expect(device.notifier.listDelivered()).toEqual([]);
  device.setTime('2027-03-17 10:25:02');
  expect(device.notifier.listDelivered()).toMatchObject([{ title: 'Focus finished' }]);
});

test('check 8: the phase after the fourth focus is a long break', async () => {
  const device = await startTimer();

  for (const hour of [10, 11, 12]) {
    await resumeAppAt(device, `2027-03-17 ${hour}:30`);
    expect(screen.getByText('Short break')).toBeOnTheScreen();
    await pressButton('Start');
    await resumeAppAt(device, `2027-03-17 ${hour + 1}:00`);
    await pressButton('Start');
  }
  await resumeAppAt(device, '2027-03-17 13:30');

  expect(screen.getByText('Interval 4 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Long break')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});
