import 'react-native-gesture-handler/jestSetup';

// The real provider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

// A warning from React or a library means that the app misuses it.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
