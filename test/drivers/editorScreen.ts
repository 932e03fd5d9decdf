import { fireEvent, screen, within } from '@testing-library/react-native';

import { press, pressButton, typeText } from './renderApp';

export async function startNewTask(title: string) {
  await pressButton('Add task');
  typeText('Title', title);
}

function pressWheelRow(columnName: string, text: string) {
  const column = within(screen.getByRole('adjustable', { name: columnName }));
  fireEvent.press(column.getByText(text, { includeHiddenElements: true }));
}

/** `time` is `HH:mm`, on the 24-hour wheel. */
export async function setStartTime(time: string) {
  await pressButton(/^Start time/);
  pressWheelRow('Hour', time.slice(0, 2));
  pressWheelRow('Minute', time.slice(3));
  await pressButton('Done');
}

export async function setDuration(text: string) {
  await pressButton(/^Duration/);
  typeText('Duration', text);
  await pressButton('Done');
}

export async function setWeekdays(weekdayNames: string[]) {
  await press('radio', 'Weekdays');
  for (const name of weekdayNames) await press('checkbox', name);
}
