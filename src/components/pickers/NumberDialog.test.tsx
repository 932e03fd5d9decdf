import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '../../../test/drivers/renderThemed';
import { NumberDialog } from './NumberDialog';

function renderNumberDialog(initialValue: number) {
  const onSelect = jest.fn();
  renderThemed(
    <NumberDialog
      title="Duration"
      initialValue={initialValue}
      min={1}
      max={720}
      step={5}
      presets={[15, 45]}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  return onSelect;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeValue(text: string) {
  fireEvent.changeText(screen.getByDisplayValue('30'), text);
}

test('Done submits the typed value', () => {
  const onSelect = renderNumberDialog(30);

  typeValue('720');
  pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith(720);
});

test.each(['', '0', '721', '1.5', '1e2'])('Done rejects "%s" and states the range', (text) => {
  const onSelect = renderNumberDialog(30);

  typeValue(text);
  pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 720.');
  expect(onSelect).not.toHaveBeenCalled();
});

test.each([
  [32, 'Increase', '35'],
  [32, 'Decrease', '30'],
  [5, 'Decrease', '1'],
])('from %i, %s gives %s', (initialValue, buttonName, expectedText) => {
  renderNumberDialog(initialValue);

  pressButton(buttonName);

  expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
});

test('a preset replaces the value', () => {
  renderNumberDialog(30);

  fireEvent.press(screen.getByRole('radio', { name: '45' }));

  expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
});
