import { Linking } from 'react-native';

import { nativeSystemLinks } from './systemLinks';

const remove = jest.fn();
const addEventListener = (Linking.addEventListener as jest.Mock).mockReturnValue({ remove });

beforeEach(() => jest.clearAllMocks());

test('openAppSettings opens the system settings', async () => {
  await nativeSystemLinks.openAppSettings();

  expect(jest.mocked(Linking.openSettings).mock.calls).toEqual([[]]);
});

test('subscribes to the url event', () => {
  nativeSystemLinks.addUrlListener(jest.fn());

  expect(addEventListener.mock.calls).toEqual([['url', expect.any(Function)]]);
});

test('reports the URL of an incoming link', () => {
  const listener = jest.fn();
  nativeSystemLinks.addUrlListener(listener);
  const [[, emitUrl]] = addEventListener.mock.calls;

  emitUrl({ url: 'dayrung://today' });

  expect(listener.mock.calls).toEqual([['dayrung://today']]);
});

test('the returned function removes the subscription', () => {
  const removeListener = nativeSystemLinks.addUrlListener(jest.fn());

  removeListener();

  expect(remove).toHaveBeenCalledTimes(1);
});
