import { AppState, type AppStateStatus } from 'react-native';

import { nativeAppLifecycle } from './appLifecycle';

const remove = jest.fn();
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

beforeEach(() => jest.clearAllMocks());

test('subscribes to the change event', () => {
  nativeAppLifecycle.addForegroundListener(jest.fn());

  expect(addEventListener.mock.calls).toEqual([['change', expect.any(Function)]]);
});

// iOS can kill an app from the app switcher, where its state is `inactive`.
test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s reports isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  nativeAppLifecycle.addForegroundListener(listener);
  const [[, emitChange]] = addEventListener.mock.calls;

  emitChange(state);

  expect(listener.mock.calls).toEqual([[isForeground]]);
});

test('the returned function removes the subscription', () => {
  const removeListener = nativeAppLifecycle.addForegroundListener(jest.fn());

  removeListener();

  expect(remove).toHaveBeenCalledTimes(1);
});
