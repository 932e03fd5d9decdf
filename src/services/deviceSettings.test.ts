import { type Calendar, getCalendars } from 'expo-localization';

import { nativeDeviceSettings } from './deviceSettings';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function mockCalendar(overrides: Partial<Calendar>) {
  const calendar = { calendar: null, timeZone: null, firstWeekday: null, uses24hourClock: null };
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, ...overrides }]);
}

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('firstWeekday %i becomes weekStart %i', (firstWeekday, expectedWeekStart) => {
  mockCalendar({ firstWeekday });

  expect(nativeDeviceSettings.getRegionalSettings().weekStart).toBe(expectedWeekStart);
});

test('reports a 12-hour clock', () => {
  mockCalendar({ uses24hourClock: false });

  expect(nativeDeviceSettings.getRegionalSettings().use24h).toBe(false);
});

test.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Etc/GMT+10', 'Etc/GMT+10'],
  ['GMT+05:30', 'UTC+05:30'],
  ['GMT-0330', 'UTC-03:30'],
])('the time zone id %s becomes %s', (timeZone, expectedTimeZone) => {
  mockCalendar({ timeZone });

  expect(nativeDeviceSettings.getRegionalSettings().timeZone).toBe(expectedTimeZone);
});

test('reads the time zone again on each call', () => {
  mockCalendar({ timeZone: 'Europe/London' });
  nativeDeviceSettings.getRegionalSettings();

  mockCalendar({ timeZone: 'America/New_York' });

  expect(nativeDeviceSettings.getRegionalSettings().timeZone).toBe('America/New_York');
});

test('null values default to UTC, Monday and the 24-hour clock', () => {
  mockCalendar({});

  expect(nativeDeviceSettings.getRegionalSettings()).toEqual({
    timeZone: 'UTC',
    weekStart: 1,
    use24h: true,
  });
});
