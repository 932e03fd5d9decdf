import { screen } from '@testing-library/react-native';

import { getRow, press, pressButton, renderApp, typeText } from '../drivers/renderApp';

test('check 7: with the permission denied, a task with a reminder saves and Today shows the banner', async () => {
  await renderApp({ permissionStatus: 'denied' });
  await pressButton('Add task');
  typeText('Title', 'Stretch');
  await pressButton(/^Start time/);
  await pressButton('Done');

  await press('switch', 'Reminder');
  await pressButton('Save');

  expect(getRow('Stretch')).toHaveAccessibleName(/notifications are off/);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
