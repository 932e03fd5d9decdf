import { parseInteger, parseNamedValue, parseNumber } from './cellValues';
import {
  type Cell,
  type CsvFile,
  type CsvRow,
  findColumnIndex,
  getCell,
  parseCsvRows,
} from './csvTable';
import { LoopImportError } from './loopImportError';

/** The normalized header names of each column, in all versions of Loop. */
const COLUMN_NAMES = {
  position: ['position'],
  name: ['name'],
  type: ['type'],
  question: ['question'],
  description: ['description'],
  repetitionCount: ['frequencynumerator', 'numrepetitions'],
  intervalDays: ['frequencydenominator', 'interval'],
  color: ['color'],
  unit: ['unit'],
  targetType: ['targettype'],
  targetValue: ['targetvalue'],
  isArchived: ['archived'],
  category: ['category'],
};

type Column = keyof typeof COLUMN_NAMES;

const REQUIRED_COLUMNS: Column[] = ['position', 'name', 'repetitionCount', 'intervalDays'];
const IS_NUMERICAL_BY_TYPE = { '': false, YES_NO: false, NUMERICAL: true };
const TARGET_TYPES = { AT_LEAST: 'atLeast', AT_MOST: 'atMost' } as const;
const BOOLEANS = { '': false, FALSE: false, NO: false, 0: false, TRUE: true, YES: true, 1: true };

/** `repetitionCount` times in `intervalDays` days. */
interface Frequency {
  repetitionCount: number;
  intervalDays: number;
}

export interface Target {
  type: 'atLeast' | 'atMost';
  value: number;
  unit: string;
}

/** One row of Habits.csv. */
export interface HabitDefinition {
  position: number;
  name: string;
  question: string;
  description: string;
  frequency: Frequency;
  color: string;
  /** Null for a yes-or-no habit, and in exports without a Type column. */
  target: Target | null;
  isArchived: boolean;
  category: string;
}

function isHeader(cells: string[]): boolean {
  return REQUIRED_COLUMNS.every((column) => findColumnIndex(cells, ...COLUMN_NAMES[column]) >= 0);
}

function parseHabitRow(row: CsvRow, header: CsvRow): HabitDefinition {
  const readCell = (column: Column): Cell =>
    getCell(row, findColumnIndex(header.cells, ...COLUMN_NAMES[column]));
  const position = parseInteger(readCell('position'), 0);
  const isNumerical = parseNamedValue(readCell('type'), IS_NUMERICAL_BY_TYPE);
  return {
    position,
    name: readCell('name').value,
    question: readCell('question').value,
    description: readCell('description').value,
    frequency: {
      repetitionCount: parseInteger(readCell('repetitionCount'), 1),
      intervalDays: parseInteger(readCell('intervalDays'), 1),
    },
    color: readCell('color').value.toUpperCase(),
    target: isNumerical
      ? {
          type: parseNamedValue(readCell('targetType'), TARGET_TYPES),
          value: parseNumber(readCell('targetValue')),
          unit: readCell('unit').value,
        }
      : null,
    isArchived: parseNamedValue(readCell('isArchived'), BOOLEANS),
    category: readCell('category').value,
  };
}

/** Returns the habits in Loop's order. Rows above the header are a title. */
export function parseHabitsFile(file: CsvFile): HabitDefinition[] {
  const rows = parseCsvRows(file, isHeader);
  const headerIndex = rows.findIndex((row) => isHeader(row.cells));
  const header = rows[headerIndex];
  if (!header) throw new LoopImportError('missingColumns', { fileName: file.name });

  const habitsByPosition = new Map<number, HabitDefinition>();
  for (const row of rows.slice(headerIndex + 1)) {
    const habit = parseHabitRow(row, header);
    if (habitsByPosition.has(habit.position)) {
      const location = { fileName: file.name, rowNumber: row.rowNumber };
      throw new LoopImportError('duplicatePosition', { ...location, value: `${habit.position}` });
    }
    habitsByPosition.set(habit.position, habit);
  }
  return [...habitsByPosition.values()].sort((first, second) => first.position - second.position);
}
