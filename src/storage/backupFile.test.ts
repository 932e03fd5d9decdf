import * as fc from 'fast-check';

import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRepeatingTask,
  buildTodo,
  REGIONAL_SETTINGS,
} from '../../test/factories/plannerFactories';
import { MAX_FILE_BYTES } from '../domain/fileFormat';
import { type Backup, BackupError, parseBackup, serializeBackup } from './backupFile';
import { createEmptyLists } from './recordLists';

const TASK = buildRepeatingTask({ title: 'Café run 🏃' });
const BACKUP: Backup = {
  data: buildData({
    tasks: [TASK, buildTodo()],
    completions: buildCompletions(TASK, ['2027-03-01', '2027-03-02']),
    focusSessions: [buildFocusSession()],
    settings: { focusMin: 50 },
  }),
  invalidRecords: createEmptyLists(),
  unreadableMonths: [],
};
const TEXT = serializeBackup(BACKUP);
const JSON_VALUE = JSON.parse(TEXT);

function parseContent(content: string | Uint8Array) {
  return parseBackup(Buffer.from(content), REGIONAL_SETTINGS);
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...JSON_VALUE, ...fields });
}

test.each([
  ['no change', TEXT],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['tabs and CRLF', JSON.stringify(JSON_VALUE, null, '\t').replaceAll('\n', '\r\n')],
  ['surrounding blank lines', `\n\n${TEXT}\n`],
  ['an unknown field', replaceFields({ exportedBy: 'a script' })],
  ['an unknown task field', TEXT.replaceAll('"title":', '"icon":"star","title":')],
  ['an empty list of segments', replaceFields({ segments: [] })],
])('a backup with %s parses to the same data', (_change, text) => {
  expect(parseContent(text)).toEqual(BACKUP);
});

test.each([
  ['empty', ''],
  ['empty', ' \r\n'],
  ['invalidJson', TEXT.slice(0, -20)],
  ['notBackup', 'Shopping list'],
  ['notBackup', '[1, 2]'],
  ['notBackup', '{"name":"another app"}'],
  ['notUtf8', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['zip', 'PK\x03\x04'],
  ['sqlite', 'SQLite format 3\0'],
  ['newerVersion', '{"settings":{"schemaVersion":2}}'],
  ['rawExport', '{"rawValues":{"dayrung:document":"{"}}'],
  ['listsSegments', replaceFields({ segments: [{ key: 'a', month: '2026-01' }] })],
  ['noReadableRecord', replaceFields({ tasks: [{ id: 1 }], focusSessions: [] })],
])('parseBackup throws %s (case %#)', (code, content) => {
  expect(() => parseContent(content)).toThrow(expect.objectContaining({ code }));
});

test('parseBackup throws tooLarge for more than 50 MB', () => {
  expect(() => parseBackup(new Uint8Array(MAX_FILE_BYTES + 1), REGIONAL_SETTINGS)).toThrow(
    expect.objectContaining({ code: 'tooLarge' }),
  );
});

test('an invalid record is retained beside the valid ones', () => {
  const backup = parseContent(replaceFields({ skips: [{ date: 'never' }] }));

  expect(backup.data).toEqual(BACKUP.data);
  expect(backup.invalidRecords.skips).toEqual([{ date: 'never' }]);
});

test.each<[string, Partial<Backup>]>([
  ['no data', { data: buildData() }],
  ['unreadable months', { unreadableMonths: ['2026-11', '2026-12'] }],
  [
    'only unreadable records',
    { data: buildData(), invalidRecords: { ...createEmptyLists(), tasks: [{ id: 1 }] } },
  ],
])('a backup that the app wrote with %s is restorable', (_content, overrides) => {
  const backup = { ...BACKUP, ...overrides };

  expect(parseContent(serializeBackup(backup))).toEqual(backup);
});

test('serializeBackup counts the size limit in bytes, not characters', () => {
  const tasks = ['€'.repeat(Math.ceil(MAX_FILE_BYTES / 3))];
  const backup = { ...BACKUP, invalidRecords: { ...createEmptyLists(), tasks } };

  expect(() => serializeBackup(backup)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
});

describe('damaged input', () => {
  function expectBackupOrBackupError(content: string | Uint8Array) {
    let backup: Backup;
    try {
      backup = parseContent(content);
    } catch (error) {
      expect(error).toBeInstanceOf(BackupError);
      return;
    }
    expect(parseContent(serializeBackup(backup)).data).toEqual(backup.data);
  }

  test('changed bytes give a restorable backup or a BackupError', () => {
    const bytes = Buffer.from(TEXT);

    fc.assert(
      fc.property(fc.nat(bytes.length), fc.nat(8), fc.uint8Array(), (index, length, inserted) =>
        expectBackupOrBackupError(
          Buffer.concat([bytes.subarray(0, index), inserted, bytes.subarray(index + length)]),
        ),
      ),
      { seed: 20270317, numRuns: 1000 },
    );
  });

  test('any value in any field gives a restorable backup or a BackupError', () => {
    const fieldNames = new Set(TEXT.match(/\w+(?=":)/g));

    fc.assert(
      fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, newValue) =>
        expectBackupOrBackupError(
          JSON.stringify(JSON_VALUE, (key, value) => (key === fieldName ? newValue : value)),
        ),
      ),
      { seed: 20270317, numRuns: 1000 },
    );
  });
});
