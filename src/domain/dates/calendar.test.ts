import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekStartDate,
  isIsoDate,
  listMonthDates,
  toEpochDay,
} from './calendar';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) returns %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween is a whole number across a clock change', () => {
  expect(countDaysBetween('2027-03-13', '2027-04-05')).toBe(23);
});

test('getWeekday numbers Sunday as 0', () => {
  expect(getWeekday(toEpochDay('2027-03-07'))).toBe(0);
});

test('getWeekday handles a date before 1970', () => {
  expect(getWeekday(toEpochDay('1969-12-26'))).toBe(5);
});

test.each([
  [0, '2027-03-14'],
  [1, '2027-03-15'],
  [6, '2027-03-13'],
])('getWeekStartDate with weekStart %i returns %s', (weekStart, expectedDate) => {
  expect(getWeekStartDate('2027-03-17', weekStart)).toBe(expectedDate);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('listMonthDates includes a leap day', () => {
  expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '17/03/2027', ''])(
  'isIsoDate rejects "%s"',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);
