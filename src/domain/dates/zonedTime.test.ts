import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { TIME_ZONES } from '../../../test/support/timeZones';
import { formatDatePattern, toEpochMs, toIsoInstant, toLocalDate, toZonedNow } from './zonedTime';

test.each([
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['America/Santiago', '2027-09-05', '00:15', '2027-09-05T04:15:00.000Z'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45:00.000Z'],
])(
  'toEpochMs moves a nonexistent time in %s forward by the gap',
  (timeZone, date, time, expected) => {
    expect(toIsoInstant(toEpochMs(date, time, timeZone))).toBe(expected);
  },
);

test.each([
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '02:30', '2027-04-03T13:30:00.000Z'],
])(
  'toEpochMs takes the first instant of an ambiguous time in %s',
  (timeZone, date, time, expected) => {
    expect(toIsoInstant(toEpochMs(date, time, timeZone))).toBe(expected);
  },
);

test('toLocalDate uses the given zone', () => {
  expect(toLocalDate('2027-02-28T12:00:00Z', 'Pacific/Auckland')).toBe('2027-03-01');
});

test('formatDatePattern prints the date itself in every process zone', () => {
  expect(formatDatePattern('2027-03-01', 'ccc d LLL')).toBe('Mon 1 Mar');
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const quarterHourMs = 900_000;
  const instantArbitrary = fc
    .integer({ min: 0, max: 365 * 96 })
    .map((index) => Date.parse('2027-01-01T00:00:00Z') + index * quarterHourMs);

  test('toZonedNow equals an uncached conversion', () => {
    const property = fc.property(instantArbitrary, (epochMs) => {
      const { date, time } = toZonedNow(epochMs, timeZone);

      expect(`${date} ${time}`).toBe(
        DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm'),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('toEpochMs returns the earliest instant with that wall-clock time', () => {
    const property = fc.property(instantArbitrary, (epochMs) => {
      const { date, time } = toZonedNow(epochMs, timeZone);
      const candidates = DateTime.fromMillis(epochMs, { zone: timeZone }).getPossibleOffsets();

      expect(toEpochMs(date, time, timeZone)).toBe(Math.min(...candidates.map(Number)));
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});

test.each([
  ['UTC+05:30', '17:30'],
  ['UTC-03:30', '08:30'],
])('toZonedNow applies the fixed offset %s', (timeZone, expectedTime) => {
  expect(toZonedNow(Date.parse('2027-03-17T12:00:00Z'), timeZone).time).toBe(expectedTime);
});
