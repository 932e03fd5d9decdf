import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { renderThemed } from '../../../test/drivers/renderThemed';
import { MonthGrid } from './MonthGrid';

function renderMarch(overrides: Partial<ComponentProps<typeof MonthGrid>>) {
  renderThemed(
    <MonthGrid
      month="2027-03"
      weekStart={1}
      onMonthChange={jest.fn()}
      renderDay={(date) => <Text testID="day">{date}</Text>}
      {...overrides}
    />,
  );
}

test.each([
  [1, '2027-03-01'],
  [0, '2027-02-28'],
  [6, '2027-02-27'],
])('with weekStart %i the first cell is %s', (weekStart, expectedDate) => {
  renderMarch({ weekStart });

  expect(screen.getAllByTestId('day')[0]).toHaveTextContent(expectedDate);
});

test('isInMonth is true for the 31 dates of March', () => {
  renderMarch({ renderDay: (date, isInMonth) => isInMonth && <Text testID="day">{date}</Text> });

  expect(screen.getAllByTestId('day')).toHaveLength(31);
});

test('the next arrow requests the following month', () => {
  const onMonthChange = jest.fn();
  renderMarch({ onMonthChange });

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(onMonthChange).toHaveBeenCalledWith('2027-04');
});

test('at maxMonth the next arrow is disabled', () => {
  renderMarch({ maxMonth: '2027-03' });

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
