import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../drivers/renderApp';

test('check 1: a fresh install shows the empty message on Today and empty lists', async () => {
  await renderApp();
  expect(screen.getByText('Nothing planned for today. Tap + to add a task.')).toBeOnTheScreen();

  await openTab('Repeating');
  expect(screen.getByRole('heading', { name: 'Build a routine' })).toBeOnTheScreen();

  await openTab('To-Do');
  expect(screen.getByRole('heading', { name: 'Nothing to do yet' })).toBeOnTheScreen();
});
