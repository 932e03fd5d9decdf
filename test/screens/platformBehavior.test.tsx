import { screen, within } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { pressButton, renderApp } from '../drivers/renderApp';

test('opening a picker dismisses the keyboard', async () => {
  await renderApp();
  await pressButton('Add task');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/^Start time/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

// Android resets a removed `numberOfLines` to 1, which clips the text to one line.
test.each(['Title', 'Notes'])('the empty %s input has no line limit', async (label) => {
  await renderApp();

  await pressButton('Add task');

  expect(screen.getByLabelText(label).props.numberOfLines).toBeUndefined();
});

test('the tab bar has the role that the platform supports', async () => {
  const roleProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

  await renderApp();

  const tabBar = screen.root.findByProps(roleProps);
  expect(within(tabBar).getAllByRole('tab')).toHaveLength(4);
});
