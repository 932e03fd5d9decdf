import * as fc from 'fast-check';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import {
  buildLoopFiles,
  buildLoopZip,
  buildRows,
  buildZip,
  type HabitFixture,
} from '../../../test/factories/loopFactories';
import { ignoreProgress } from '../../../test/support/ignoreProgress';
import { parseLoopExport } from './loopExport';
import { LoopImportError } from './loopImportError';
import { MAX_INFLATED_BYTES } from './zipArchive';

const STRETCH: HabitFixture = {
  name: 'Stretch',
  rows: buildRows('YES_MANUAL', ['2027-03-01', '2027-03-15']),
};
const STRETCH_MARKS = new Map([
  ['2027-03-01', 'done'],
  ['2027-03-15', 'done'],
]);
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_SIZE_OFFSET = 24;

function parseArchive(archive: Uint8Array) {
  return parseLoopExport(archive, '2027-03-17', ignoreProgress);
}

function renameFiles(files: Record<string, string>, rename: (path: string) => string) {
  return Object.fromEntries(Object.entries(files).map(([path, text]) => [rename(path), text]));
}

/** Overwrites the uncompressed size that the central directory declares for the last entry. */
function setDeclaredSize(archive: Uint8Array, sizeBytes: number) {
  const buffer = Buffer.from(archive);
  const headerOffset = buffer.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  buffer.writeUInt32LE(sizeBytes, headerOffset + CENTRAL_HEADER_SIZE_OFFSET);
  return buffer;
}

/** Writes sizes after each entry's data, as Java's ZipOutputStream does. */
function buildStreamedZip(files: Record<string, string>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, text] of Object.entries(files)) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    entry.push(strToU8(text), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

describe('header variants', () => {
  test.each([
    ['1.x', 'Position,Name,Description,NumRepetitions,Interval,Color\n001,Row,Indoors,3,7,#039BE5'],
    [
      '2.0',
      'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Row,,Indoors,3,7,#039BE5',
    ],
    [
      '2.3.1',
      'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?,Category\n001,Row,YES_NO,,Indoors,3,7,#039BE5,,,,false,',
    ],
  ])('reads Habits.csv of Loop %s', async (_version, text) => {
    const { habits } = await parseArchive(buildZip({ 'Habits.csv': text }));

    expect(habits).toMatchObject([
      {
        name: 'Row',
        question: '',
        description: 'Indoors',
        frequency: { repetitionCount: 3, intervalDays: 7 },
        color: '#039BE5',
        target: null,
        isArchived: false,
      },
    ]);
  });
});

describe('archive layout', () => {
  test('reads an archive whose entries have data descriptors', async () => {
    const { habits } = await parseArchive(buildStreamedZip(buildLoopFiles([STRETCH])));

    expect(habits[0]?.marks).toEqual(STRETCH_MARKS);
  });

  test('joins a history by position when the directory has no name', async () => {
    const { habits } = await parseArchive(
      buildLoopZip([{ name: '散歩' }, { ...STRETCH, name: '読書' }]),
    );

    expect(habits.map(({ name, marks }) => [name, marks.size])).toEqual([
      ['散歩', 0],
      ['読書', 2],
    ]);
  });

  test('reads an archive that macOS re-packed under a top-level directory', async () => {
    const files = renameFiles(buildLoopFiles([STRETCH]), (path) => `2027 export/${path}`);
    const metadata = { '__MACOSX/2027 export/._Habits.csv': new Uint8Array([0, 5, 22, 7]) };

    const { habits } = await parseArchive(buildZip({ ...metadata, ...files }));

    expect(habits[0]?.marks).toEqual(STRETCH_MARKS);
  });

  test('joins a history by a position in Persian digits', async () => {
    const files = buildLoopFiles([STRETCH]);
    const archive = buildZip({
      ...renameFiles(files, (path) => path.replace('001', '۰۰۱')),
      'Habits.csv': files['Habits.csv'].replace('001', '۰۰۱'),
    });

    expect((await parseArchive(archive)).habits[0]?.marks).toEqual(STRETCH_MARKS);
  });

  test('reads paths with backslashes', async () => {
    const files = renameFiles(buildLoopFiles([STRETCH]), (path) => path.replace('/', '\\'));

    expect((await parseArchive(buildZip(files))).habits[0]?.marks).toEqual(STRETCH_MARKS);
  });

  test('lists a history file that belongs to no habit', async () => {
    const files = { ...buildLoopFiles([STRETCH]), '007 Swim/Checkmarks.csv': '2027-03-01,2' };

    const { unmatchedFileNames } = await parseArchive(buildZip(files));

    expect(unmatchedFileNames).toEqual(['007 Swim/Checkmarks.csv']);
  });

  test('reports increasing progress, once per habit at least', async () => {
    const fractions: number[] = [];

    await parseLoopExport(
      buildLoopZip([STRETCH, STRETCH, STRETCH]),
      '2027-03-17',
      async (value) => {
        fractions.push(value);
      },
    );

    expect(new Set(fractions).size).toBeGreaterThanOrEqual(3);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('size limit', () => {
  const oversizedContent = new Uint8Array(MAX_INFLATED_BYTES + 1);
  const oversizedArchive = buildZip({
    ...buildLoopFiles([STRETCH]),
    '001 Stretch/Checkmarks.csv': oversizedContent,
  });

  test('rejects a declared size over the limit before it inflates anything', async () => {
    const reportProgress = jest.fn();

    const result = parseLoopExport(oversizedArchive, '2027-03-17', reportProgress);

    await expect(result).rejects.toMatchObject({ code: 'contentTooLarge' });
    expect(reportProgress).not.toHaveBeenCalled();
  });

  test('stops in the first chunk of an entry that understates its size', async () => {
    const reportProgress = jest.fn();

    const result = parseLoopExport(
      setDeclaredSize(oversizedArchive, 100),
      '2027-03-17',
      reportProgress,
    );

    await expect(result).rejects.toMatchObject({ code: 'damagedZip' });
    expect(reportProgress).not.toHaveBeenCalled();
  });

  test('rejects an entry that is shorter than its declared size', async () => {
    const archive = setDeclaredSize(buildLoopZip([STRETCH]), 500);

    await expect(parseArchive(archive)).rejects.toMatchObject({ code: 'damagedZip' });
  });

  test('does not count an entry that it does not need', async () => {
    const files = { 'Scores.csv': oversizedContent, ...buildLoopFiles([STRETCH]) };

    expect((await parseArchive(buildZip(files))).habits).toHaveLength(1);
  });
});

describe('rejected files', () => {
  const files = buildLoopFiles([STRETCH]);

  test.each([
    ['empty', new Uint8Array()],
    ['sqlite', strToU8('SQLite format 3\0')],
    ['json', strToU8('{"tasks":[]}')],
    ['notZip', strToU8('Position,Name')],
    ['damagedZip', buildZip(files).slice(0, -30)],
    ['noHabitsFile', buildZip({ 'photo.jpg': 'pixels' })],
    ['noHabits', buildLoopZip([])],
    ['duplicateFile', buildZip({ ...files, 'older/Habits.csv': '' })],
    ['duplicateFile', buildZip({ ...files, '001 Copy/Checkmarks.csv': '' })],
    ['missingColumns', buildZip({ 'Habits.csv': 'Name,Streak\nRow,4' })],
    ['notUtf8', buildZip({ 'Habits.csv': Buffer.from('Caf\xe9,', 'latin1') })],
  ])('rejects with code %s', async (code, archive) => {
    await expect(parseArchive(archive)).rejects.toMatchObject({ code });
  });
});

describe('damaged input', () => {
  const files = buildLoopFiles([
    STRETCH,
    {
      name: 'Water',
      target: { type: 'AT_LEAST', value: '2.0', unit: 'l' },
      rows: ['2027-03-02,2500,"Hot, dry"', '2027-03-03,SKIP,'],
    },
  ]);

  async function expectResultOrImportError(archive: Uint8Array) {
    const outcome = await parseArchive(archive).catch((error: unknown) => error);
    if (!(outcome instanceof LoopImportError)) expect(outcome).toHaveProperty('habits');
  }

  test.each([
    ['sizes in the headers', buildZip(files)],
    ['data descriptors', buildStreamedZip(files)],
  ])('changed bytes give a result or a LoopImportError (%s)', async (_layout, archive) => {
    const changes = fc.array(fc.tuple(fc.nat(archive.length - 1), fc.nat(255)), { maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(changes, (byteChanges) => {
        const damagedArchive = Uint8Array.from(archive);
        for (const [index, byte] of byteChanges) damagedArchive[index] = byte;
        return expectResultOrImportError(damagedArchive);
      }),
      { seed: 20270317, numRuns: 1000 },
    );
  });

  test('changed text gives a result or a LoopImportError', async () => {
    const insertion = fc.oneof(fc.string(), fc.constantFrom('"', ',', ';', '\n', '-', '99999'));

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.entries(files)),
        fc.nat(250),
        fc.nat(20),
        insertion,
        ([path, text], position, deletedLength, insertedText) => {
          const index = position % text.length;
          const damagedText =
            text.slice(0, index) + insertedText + text.slice(index + deletedLength);
          return expectResultOrImportError(buildZip({ ...files, [path]: damagedText }));
        },
      ),
      { seed: 20270317, numRuns: 1000 },
    );
  });
});
