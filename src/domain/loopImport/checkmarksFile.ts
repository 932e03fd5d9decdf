import type { IsoDate } from '../dates/calendar';
import { findNamedValue, parseInteger } from './cellValues';
import {
  type Cell,
  countFilledCells,
  type CsvFile,
  type CsvRow,
  findColumnIndex,
  getCell,
  parseCsvRows,
} from './csvTable';
import { createDateParser, resemblesDate } from './dateColumn';
import { LoopImportError } from './loopImportError';

/** Any larger value is an amount, multiplied by 1000. */
export const ENTRY_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };

/** The layout of the versions that write no header. */
const DEFAULT_HEADER = ['date', 'value', 'notes'];

export interface LoopEntry {
  date: IsoDate;
  value: number;
  hasNote: boolean;
}

function isHeader(cells: string[]): boolean {
  return findColumnIndex(cells, 'date') >= 0 && findColumnIndex(cells, 'value') >= 0;
}

function isTableRow(cells: string[]): boolean {
  return isHeader(cells) || (cells.length > 1 && resemblesDate(cells[0] ?? ''));
}

/** A title is one cell of text. Any other row above headerless data counts as data. */
function isTitleRow(cells: string[]): boolean {
  return countFilledCells(cells) === 1 && !/^\s*\d/.test(cells.join(''));
}

function parseValue(cell: Cell): number {
  if (cell.value === '') return ENTRY_VALUES.UNKNOWN;
  return findNamedValue(cell, ENTRY_VALUES) ?? parseInteger(cell, ENTRY_VALUES.UNKNOWN);
}

/** Separates the data rows from the title and the header above them. */
function splitTable(file: CsvFile): { header: string[]; dataRows: CsvRow[] } {
  const rows = parseCsvRows(file, isTableRow);
  const startIndex = rows.findIndex((row) => isTableRow(row.cells));
  const startRow = rows[startIndex];
  if (startRow && isHeader(startRow.cells)) {
    return { header: startRow.cells, dataRows: rows.slice(startIndex + 1) };
  }
  const dataRows = rows.filter((row, index) => index >= startIndex || !isTitleRow(row.cells));
  return { header: DEFAULT_HEADER, dataRows };
}

/** Returns the entries of one habit, oldest first. */
export function parseCheckmarksFile(file: CsvFile, today: IsoDate): LoopEntry[] {
  const { header, dataRows } = splitTable(file);
  const dateIndex = findColumnIndex(header, 'date');
  const valueIndex = findColumnIndex(header, 'value');
  const notesIndex = findColumnIndex(header, 'notes');
  const records = dataRows.map((row) => ({
    dateCell: getCell(row, dateIndex),
    valueCell: getCell(row, valueIndex),
    hasNote: getCell(row, notesIndex).value !== '',
  }));
  const parseDate = createDateParser(
    records.map((record) => record.dateCell),
    today,
  );

  const entriesByDate = new Map<IsoDate, LoopEntry>();
  for (const { dateCell, valueCell, hasNote } of records) {
    const entry = { date: parseDate(dateCell), value: parseValue(valueCell), hasNote };
    const duplicate = entriesByDate.get(entry.date);
    if (duplicate && duplicate.value !== entry.value) {
      throw new LoopImportError('conflictingDate', dateCell);
    }
    entriesByDate.set(entry.date, entry);
  }
  return [...entriesByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}
