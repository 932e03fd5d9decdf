import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderThemed } from '../../../test/drivers/renderThemed';
import { TimePickerDialog } from './TimePickerDialog';
import { WHEEL_ROW_HEIGHT } from './WheelColumn';

function renderTimePicker(initialValue: string, use24h: boolean) {
  const onSelect = jest.fn();
  renderThemed(
    <TimePickerDialog
      title="Start time"
      {...{ initialValue, use24h, onSelect }}
      onClose={jest.fn()}
    />,
  );
  return onSelect;
}

function getColumn(name: string) {
  return screen.getByRole('adjustable', { name });
}

function getRow(columnName: string, text: string) {
  return within(getColumn(columnName)).getByText(text, { includeHiddenElements: true });
}

function scrollHours(rowCount: number) {
  const [scrollView] = within(getColumn('Hour')).UNSAFE_getAllByProps({
    nestedScrollEnabled: true,
  });
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: rowCount * WHEEL_ROW_HEIGHT } },
  });
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('pressing a row selects its value', () => {
  const onSelect = renderTimePicker('07:00', true);

  fireEvent.press(getRow('Minute', '45'));
  pressDone();

  expect(onSelect).toHaveBeenCalledWith('07:45');
});

test('scrolling selects the nearest row', () => {
  const onSelect = renderTimePicker('07:00', true);

  scrollHours(17.6);
  pressDone();

  expect(onSelect).toHaveBeenCalledWith('18:00');
});

test('the scroll to a pressed row does not select the rows that it passes', () => {
  const onSelect = renderTimePicker('07:00', true);

  fireEvent.press(getRow('Hour', '09'));
  scrollHours(8);
  pressDone();

  expect(onSelect).toHaveBeenCalledWith('09:00');
});

test.each([
  ['12:15', 'AM', '00:15'],
  ['00:15', 'PM', '12:15'],
  ['07:30', 'PM', '19:30'],
])('changing %s to %s on a 12-hour clock gives %s', (initialValue, period, expectedTime) => {
  const onSelect = renderTimePicker(initialValue, false);

  fireEvent.press(getRow('AM or PM', period));
  pressDone();

  expect(onSelect).toHaveBeenCalledWith(expectedTime);
});

test.each([
  ['07:00', 'increment', '08'],
  ['07:00', 'decrement', '06'],
  ['23:00', 'increment', '23'],
])('at %s the %s accessibility action gives hour %s', (initialValue, actionName, expectedHour) => {
  renderTimePicker(initialValue, true);

  fireEvent(getColumn('Hour'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(getColumn('Hour')).toHaveAccessibilityValue({ text: expectedHour });
});
