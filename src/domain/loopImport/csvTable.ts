import { parse } from 'papaparse';

import { decodeUtf8 } from '../fileFormat';
import { LoopImportError } from './loopImportError';

/** A spreadsheet saves with the delimiter of its locale. */
const DELIMITERS = [',', ';', '\t', '|'];
/** The number of rows in which the first row of the table must appear. */
const PREVIEW_ROW_COUNT = 50;

export interface CsvFile {
  name: string;
  content: Uint8Array;
}

export interface CsvRow {
  fileName: string;
  rowNumber: number;
  cells: string[];
}

/** A trimmed value, with the location that an error about it names. */
export interface Cell {
  fileName: string;
  rowNumber: number;
  value: string;
}

/** Makes "Target Value", "target_value" and "TARGETVALUE" equal. */
function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

export function findColumnIndex(cells: string[], ...columnNames: string[]): number {
  return cells.findIndex((cell) => columnNames.includes(normalizeName(cell)));
}

/** An absent column, with `columnIndex` -1, has empty values. */
export function getCell({ fileName, rowNumber, cells }: CsvRow, columnIndex: number): Cell {
  return { fileName, rowNumber, value: cells[columnIndex]?.trim() ?? '' };
}

export function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/**
 * Returns the non-empty rows of `file`. `isTableRow` recognizes a header or a data row; it selects
 * the delimiter, because Papa Parse's own detection fails on title rows.
 */
export function parseCsvRows(file: CsvFile, isTableRow: (cells: string[]) => boolean): CsvRow[] {
  const fileName = file.name;
  const text = decodeUtf8(file.content)?.replace(/\r\n?/g, '\n');
  if (text === undefined) throw new LoopImportError('notUtf8', { fileName });

  const delimiter = DELIMITERS.find((candidate) =>
    parse<string[]>(text, {
      delimiter: candidate,
      newline: '\n',
      preview: PREVIEW_ROW_COUNT,
    }).data.some(isTableRow),
  );
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new LoopImportError('unbalancedQuotes', { fileName, rowNumber });
  }
  return data
    .map((cells, index) => ({ fileName, rowNumber: index + 1, cells }))
    .filter((row) => countFilledCells(row.cells) > 0);
}
