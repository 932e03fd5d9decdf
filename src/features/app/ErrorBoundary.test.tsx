import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderThemed } from '../../../test/drivers/renderThemed';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  // React reports a caught render error on the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const logger = { logError: jest.fn() };
  const renderChild = jest.fn(() => {
    throw new Error('Injected render failure.');
  });
  const Child = () => renderChild();
  renderThemed(
    <ErrorBoundary logger={logger}>
      <Child />
    </ErrorBoundary>,
  );
  return { logger, renderChild };
}

test('a render error is shown and logged', () => {
  const { logger } = renderFailingChild();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(logger.logError).toHaveBeenCalledWith('Rendering failed.', expect.any(Error));
});

test('"Try again" renders the children again', () => {
  const { renderChild } = renderFailingChild();
  renderChild.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
