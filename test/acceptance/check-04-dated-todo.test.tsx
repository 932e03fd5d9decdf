import { screen } from '@testing-library/react-native';

import { startNewTask } from '../drivers/editorScreen';
import {
  getRow,
  openTab,
  press,
  pressButton,
  queryRow,
  renderApp,
  resumeAppAt,
} from '../drivers/renderApp';

test('check 4: a to-do dated tomorrow is upcoming, and on Today the next day', async () => {
  const device = await renderApp();
  await openTab('To-Do');

  await startNewTask('Pay rent');
  await pressButton(/^Date/);
  await press('radio', 'Tomorrow');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Upcoming · 1' })).toBeOnTheScreen();
  expect(getRow('Pay rent')).toHaveTextContent(/Tomorrow/);
  await openTab('Today');
  expect(queryRow('Pay rent')).toBeNull();
  await resumeAppAt(device, '2027-03-18 08:00');
  expect(getRow('Pay rent')).toBeOnTheScreen();
});
