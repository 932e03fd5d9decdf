import { parseNumber } from './cellValues';

function parseText(value: string) {
  return parseNumber({ fileName: 'Habits.csv', rowNumber: 2, value });
}

test.each([
  ['-1', -1],
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['2.5E+00', 2.5],
  ['10,000.5', 10000.5],
  ['10.000,5', 10000.5],
  ['10\u00a0000', 10000],
  ['1,000,000', 1000000],
])('parseNumber reads %j as %d', (text, expectedNumber) => {
  expect(parseText(text)).toBe(expectedNumber);
});

test.each([
  ['10,000', 'ambiguousNumber'],
  ['1.500', 'ambiguousNumber'],
  ['1,000,5', 'invalidValue'],
  ['', 'invalidValue'],
  ['Infinity', 'invalidValue'],
  ['0x10', 'invalidValue'],
])('parseNumber rejects %j with code %s', (text, code) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});
