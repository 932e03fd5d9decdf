import { strToU8 } from 'fflate';

import { HABITS_HEADER } from '../../../test/factories/loopFactories';
import { parseHabitsFile } from './habitsFile';

const WATER_ROW = '001,Water,NUMERICAL,How much?,,1,1,#039BE5,litres,AT_LEAST,1.5,false';
const SWIM_ROW = '002,Swim,YES_NO,,,2,7,#00897B,,,,true';
const TEXT = `${HABITS_HEADER}\n${WATER_ROW}\n${SWIM_ROW}\n`;

function parseText(text: string) {
  return parseHabitsFile({ name: 'Habits.csv', content: strToU8(text) });
}

test('reads the target of a numerical habit', () => {
  expect(parseText(TEXT)[0]?.target).toEqual({ type: 'atLeast', value: 1.5, unit: 'litres' });
});

test('reads the archived state', () => {
  expect(parseText(TEXT).map((habit) => habit.isArchived)).toEqual([false, true]);
});

test('keeps commas, quotes and line breaks in a quoted cell', () => {
  const text = TEXT.replace('How much?', '"Tea, ""herbal""\ncounts; too"');

  expect(parseText(text)[0]?.question).toBe('Tea, "herbal"\ncounts; too');
});

test.each([
  ['semicolons and decimal commas', TEXT.replaceAll(',', ';').replace('1.5', '1,5')],
  ['tabs', TEXT.replaceAll(',', '\t')],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['empty rows', TEXT.replaceAll('\n', '\n,,,\n\n')],
  ['a title row', `My habits, March\n\n${TEXT.replaceAll(',', ';')}`],
  ['a lower-case header', TEXT.replace(HABITS_HEADER, HABITS_HEADER.toLowerCase())],
  ['lower-case values', TEXT.replace('NUMERICAL', 'numerical').replace('AT_LEAST', 'at_least')],
  ['positions without leading zeros', TEXT.replaceAll('\n00', '\n')],
  ['TRUE and FALSE', TEXT.replace('true', 'TRUE').replace('false', 'FALSE')],
  ['sorted rows', `${HABITS_HEADER}\n${SWIM_ROW}\n${WATER_ROW}`],
])('gives the same habits with %s', (_change, text) => {
  expect(parseText(text)).toEqual(parseText(TEXT));
});

test.each([
  ['invalidValue', TEXT.replace('2,7', 'twice,7'), { rowNumber: 3, value: 'twice' }],
  ['invalidValue', TEXT.replace('2,7', '2,0'), { rowNumber: 3, value: '0' }],
  ['invalidValue', TEXT.replace('true', 'WAHR'), { rowNumber: 3, value: 'WAHR' }],
  ['ambiguousNumber', TEXT.replace('1.5', '"10,000"'), { rowNumber: 2, value: '10,000' }],
  ['duplicatePosition', TEXT.replace('002', '001'), { rowNumber: 3, value: '1' }],
  ['unbalancedQuotes', TEXT.replace('Swim', '"Swim'), { rowNumber: 3 }],
])('throws %s with its location', (code, text, location) => {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({ code, location: { fileName: 'Habits.csv', ...location } }),
  );
});
