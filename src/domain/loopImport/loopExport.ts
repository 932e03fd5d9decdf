import type { IsoDate } from '../dates/calendar';
import { hasSignature, MAX_FILE_BYTES } from '../fileFormat';
import { type ProgressReporter, scaleProgress } from '../progressReporter';
import { toAsciiDigits } from './cellValues';
import { parseCheckmarksFile } from './checkmarksFile';
import type { CsvFile } from './csvTable';
import { type HabitHistory, toHabitHistory } from './habitHistory';
import { type HabitDefinition, parseHabitsFile } from './habitsFile';
import { LoopImportError } from './loopImportError';
import { inflateZipEntries, listZipEntries, type ZipEntry } from './zipArchive';

/** About 68 habits over ten years. More would not fit in a backup file. */
const MAX_MARK_COUNT = 250_000;
const INFLATE_PROGRESS = 0.3;

// A re-packed archive may have a top-level directory, and Windows may write backslashes.
const HABITS_FILE_PATTERN = /(^|[/\\])Habits\.csv$/i;
const CHECKMARKS_FILE_PATTERN = /^(\d+)(?: [^/\\]*)?[/\\]Checkmarks\.csv$/i;

export interface LoopHabit extends HabitDefinition, HabitHistory {}

export interface LoopExport {
  habits: LoopHabit[];
  /** The history files whose position has no row in Habits.csv. */
  unmatchedFileNames: string[];
}

export function assertLoopFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new LoopImportError('tooLarge');
}

function assertZipFile(bytes: Uint8Array): void {
  assertLoopFileSize(bytes.length);
  if (bytes.length === 0) throw new LoopImportError('empty');
  if (hasSignature(bytes, 'sqlite')) throw new LoopImportError('sqlite');
  if (hasSignature(bytes, 'jsonObject')) throw new LoopImportError('json');
  if (!hasSignature(bytes, 'zip')) throw new LoopImportError('notZip');
}

function findHabitsEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, duplicate] = entries.filter(({ name }) => HABITS_FILE_PATTERN.test(name));
  if (!entry) throw new LoopImportError('noHabitsFile');
  if (duplicate) throw new LoopImportError('duplicateFile', { fileName: duplicate.name });
  return entry;
}

/** The key is the position in the directory's name. The rest of that name can be empty. */
function indexCheckmarksEntries(entries: ZipEntry[], rootPath: string): Map<number, ZipEntry> {
  const entriesByPosition = new Map<number, ZipEntry>();
  for (const entry of entries.filter(({ name }) => name.startsWith(rootPath))) {
    const match = CHECKMARKS_FILE_PATTERN.exec(toAsciiDigits(entry.name.slice(rootPath.length)));
    if (!match) continue;
    const position = Number(match[1]);
    if (entriesByPosition.has(position)) {
      throw new LoopImportError('duplicateFile', { fileName: entry.name });
    }
    entriesByPosition.set(position, entry);
  }
  return entriesByPosition;
}

/** Reads the zip of Loop's "Export as CSV". Rejects with a `LoopImportError` for any other input. */
export async function parseLoopExport(
  archive: Uint8Array,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<LoopExport> {
  assertZipFile(archive);
  const zipEntries = listZipEntries(archive);
  const habitsEntry = findHabitsEntry(zipEntries);
  const rootPath = habitsEntry.name.replace(HABITS_FILE_PATTERN, '$1');
  const checkmarksEntries = indexCheckmarksEntries(zipEntries, rootPath);
  const contents = await inflateZipEntries(
    archive,
    [habitsEntry, ...checkmarksEntries.values()],
    scaleProgress(reportProgress, 0, INFLATE_PROGRESS),
  );
  const toCsvFile = ({ name }: ZipEntry): CsvFile => ({
    name: name.slice(rootPath.length),
    content: contents.get(name) ?? new Uint8Array(),
  });

  const definitions = parseHabitsFile(toCsvFile(habitsEntry));
  if (definitions.length === 0) throw new LoopImportError('noHabits');

  const reportHabitProgress = scaleProgress(reportProgress, INFLATE_PROGRESS, 1);
  const habits: LoopHabit[] = [];
  let markCount = 0;
  for (const definition of definitions) {
    const zipEntry = checkmarksEntries.get(definition.position);
    checkmarksEntries.delete(definition.position);
    const entries = zipEntry ? parseCheckmarksFile(toCsvFile(zipEntry), today) : [];
    const history = toHabitHistory(entries, definition.target, today);
    markCount += history.marks.size;
    if (markCount > MAX_MARK_COUNT) throw new LoopImportError('contentTooLarge');
    habits.push({ ...definition, ...history });
    await reportHabitProgress(habits.length / definitions.length);
  }
  const unmatchedFileNames = [...checkmarksEntries.values()].map((entry) => toCsvFile(entry).name);
  return { habits, unmatchedFileNames };
}
