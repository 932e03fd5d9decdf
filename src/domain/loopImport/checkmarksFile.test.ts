import { strToU8 } from 'fflate';

import { parseCheckmarksFile } from './checkmarksFile';

const FILE_NAME = '001 Row/Checkmarks.csv';
const EXPECTED_ENTRIES = [
  { date: '2027-03-01', value: 3, hasNote: false },
  { date: '2027-03-15', value: 2, hasNote: false },
];

function parseText(text: string) {
  return parseCheckmarksFile({ name: FILE_NAME, content: strToU8(text) }, '2027-03-17');
}

test.each([
  ['names under a header', 'Date,Value,Notes\n2027-03-15,YES_MANUAL,\n2027-03-01,SKIP,\n'],
  ['codes without a header', '2027-03-15,2\n2027-03-01,3\n'],
  ['a title above codes', 'Rowing log\n\n2027-03-15;2\n2027-03-01;3'],
  ['a title above a header', 'Log,2027\nDATE\tVALUE\n2027-03-15\tyes_manual\n2027-03-01\tSkip'],
  ['swapped columns', 'Value,Date\n2,2027-03-15\n3,2027-03-01'],
  ['codes with decimals', '2027-03-15;2,0\n2027-03-01;3,00'],
  ['a repeated row', '2027-03-15,2\n2027-03-01,3\n2027-03-01,3'],
])('reads %s, oldest first', (_layout, text) => {
  expect(parseText(text)).toEqual(EXPECTED_ENTRIES);
});

test.each([
  ['15/03/2027', '01/03/2027'],
  ['3/15/2027', '3/1/2027'],
  ['3/15/27', '3/1/27'],
  ['15.03.2027', '01.03.2027'],
  ['15.03.27', '01.03.27'],
  ['2027/3/15', '2027/3/1'],
  ['20270315', '20270301'],
  ['15-Mar-27', '1-Mar-27'],
  ['15 March 2027', '1 March 2027'],
  ['Mar 15, 2027', 'Mar 1, 2027'],
  ['2027-03-15 00:00:00', '2027-03-01T00:00:00'],
  ['15/03/2027', '2027-03-01'],
])('reads the dates %s and %s', (newerDate, olderDate) => {
  expect(parseText(`${newerDate};2\n${olderDate};3`)).toEqual(EXPECTED_ENTRIES);
});

test('reads a file without rows as an empty history', () => {
  expect(parseText('')).toEqual([]);
});

test('recognizes a note that spans lines', () => {
  const entries = parseText('Date,Value,Notes\n2027-03-01,NO,"Ill,\n2027-03-02,2"');

  expect(entries).toEqual([{ date: '2027-03-01', value: 0, hasNote: true }]);
});

test.each([
  ['ambiguousDate', '03/03/2027,2\n02/03/2027,2', 2, '02/03/2027'],
  ['ambiguousDate', '15/03/27,2', 1, '15/03/27'],
  ['invalidDate', '15/03/2027,2\n03/14/2027,2', 2, '03/14/2027'],
  ['invalidDate', '2027-02-30,2', 1, '2027-02-30'],
  ['invalidDate', '0227-03-01,2', 1, '0227-03-01'],
  ['invalidDate', 'Date,Value\n46447,2', 2, '46447'],
  ['invalidDate', 'yesterday,2\n2027-03-01,2', 1, 'yesterday'],
  ['invalidDate', 'No entries here', 1, 'No entries here'],
  ['invalidValue', '2027-03-01,MAYBE', 1, 'MAYBE'],
  ['invalidValue', '2027-03-01,2.5', 1, '2.5'],
  ['ambiguousNumber', '2027-03-01;2.000', 1, '2.000'],
  ['conflictingDate', '2027-03-01,2\n2027-03-01,0', 2, '2027-03-01'],
])('throws %s for %j', (code, text, rowNumber, value) => {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({ code, location: { fileName: FILE_NAME, rowNumber, value } }),
  );
});
