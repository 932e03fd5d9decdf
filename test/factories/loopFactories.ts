import { strToU8, zipSync } from 'fflate';

export const HABITS_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

export interface HabitFixture {
  name: string;
  question?: string;
  /** Such as `3/7`. The default is daily. */
  frequency?: string;
  color?: string;
  target?: { type: 'AT_LEAST' | 'AT_MOST'; value: string; unit: string };
  isArchived?: boolean;
  /** Rows of Checkmarks.csv, such as `2027-03-01,YES_MANUAL,`. */
  rows?: string[];
}

export function buildRows(value: string, dates: string[]): string[] {
  return dates.map((date) => `${date},${value},`);
}

/** The files of an export from Loop 2.3.1 or later, by path. */
export function buildLoopFiles(habits: HabitFixture[]): Record<string, string> {
  const habitRows: string[] = [];
  const files: Record<string, string> = {};
  for (const [index, habit] of habits.entries()) {
    const { name, question, frequency = '1/1', color = '#00897B', target, rows = [] } = habit;
    const position = String(index + 1).padStart(3, '0');
    const type = target ? 'NUMERICAL' : 'YES_NO';
    const cells = [position, name, type, question, '', ...frequency.split('/'), color];
    const targetCells = [target?.unit, target?.type, target?.value];
    habitRows.push([...cells, ...targetCells, habit.isArchived ?? false].join());
    const newestFirst = [...rows].sort().reverse();
    const directory = `${position} ${name.replace(/[^ \w.-]/g, '').slice(0, 100)}`;
    files[`${directory}/Checkmarks.csv`] = ['Date,Value,Notes', ...newestFirst, ''].join('\n');
  }
  return { 'Habits.csv': [HABITS_HEADER, ...habitRows, ''].join('\n'), ...files };
}

export function buildZip(files: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function buildLoopZip(habits: HabitFixture[]): Uint8Array {
  return buildZip(buildLoopFiles(habits));
}
