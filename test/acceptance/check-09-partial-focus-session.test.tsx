import { screen } from '@testing-library/react-native';

import { openFocusScreen } from '../drivers/focusScreen';
import { openTab, pressButton, resumeAppAt } from '../drivers/renderApp';

test('check 9: a session that is stopped after 10 minutes and kept is on the focus chart', async () => {
  const device = await openFocusScreen({ now: '2027-03-17 10:00' });
  await pressButton('Start');
  await resumeAppAt(device, '2027-03-17 10:10');

  await pressButton('Stop');
  await pressButton('Keep session');
  await openTab('Progress');

  expect(screen.getByRole('button', { name: 'Wed 17 Mar: 10 min' })).toBeOnTheScreen();
  expect(screen.getByText('Today · 10 min')).toBeOnTheScreen();
});
