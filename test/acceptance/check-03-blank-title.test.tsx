import { screen } from '@testing-library/react-native';

import { MAIN_KEY } from '../../src/storage/storageKeys';
import { pressButton, renderApp } from '../drivers/renderApp';

test('check 3: a blank title shows an error and saves nothing', async () => {
  const device = await renderApp();
  await pressButton('Add task');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  expect(device.keyValueStore.values.has(MAIN_KEY)).toBe(false);
});
