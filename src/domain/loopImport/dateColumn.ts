import { type IsoDate, isIsoDate } from '../dates/calendar';
import type { Cell } from './csvTable';
import { LoopImportError } from './loopImportError';

/** The indexes of the year, the month and the day among the three fields of a date. */
const FIELD_ORDERS = {
  yearFirst: [0, 1, 2],
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
} as const;

type FieldOrder = keyof typeof FIELD_ORDERS;

const ALL_ORDERS: FieldOrder[] = ['yearFirst', 'dayFirst', 'monthFirst'];
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MIN_YEAR = 2000;

const FIELD = String.raw`(\d{1,4}|[a-z]{3,9})`;
const SEPARATOR = '[-/., ]+';
const TIME = String.raw`(?:[T ]\d\d?:\d\d(?::\d\d(?:\.0+)?)?(?: ?[ap]m|Z)?)?`;
const DATE_PATTERN = new RegExp(`^${[FIELD, FIELD, FIELD].join(SEPARATOR)}\\.?${TIME}$`, 'i');
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

function splitFields(text: string): string[] | undefined {
  return (DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text))?.slice(1);
}

export function resemblesDate(text: string): boolean {
  const numericFields = splitFields(text.trim())?.filter((field) => /\d/.test(field)) ?? [];
  return numericFields.length >= 2;
}

/** Excludes the orders that no locale writes with these separators. */
function isOrderInUse(
  order: FieldOrder,
  text: string,
  year: string,
  hasMonthName: boolean,
): boolean {
  const hasDots = /^\d+\./.test(text);
  if (order === 'yearFirst') return year.length === 4 || !(hasDots || hasMonthName);
  return order === 'dayFirst' || !hasDots;
}

function parseDate(text: string, order: FieldOrder, maxYear: number): IsoDate | null {
  const fields = splitFields(text) ?? [];
  const [year = '', month = '', day = ''] = FIELD_ORDERS[order].map((index) => fields[index]);
  const namedMonth = MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const hasShortYear = year.length === 2;
  const fullYear = Number(year) + (hasShortYear ? MIN_YEAR : 0);
  if (fullYear < MIN_YEAR || (hasShortYear && fullYear > maxYear)) return null;
  if (!isOrderInUse(order, text, year, namedMonth > 0)) return null;

  const monthDigits = namedMonth > 0 ? String(namedMonth) : month;
  const date = `${fullYear}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

function isLoopDate({ value }: Cell): boolean {
  return isIsoDate(value) && value >= String(MIN_YEAR);
}

/**
 * Returns a function that reads the dates of one column. Loop writes ISO dates; a spreadsheet may
 * have rewritten them. A field order applies only if it fits every rewritten cell, so one 17/03/2027
 * resolves 01/03/2027. A cell on which the remaining orders disagree is an error.
 */
export function createDateParser(cells: Cell[], today: IsoDate): (cell: Cell) => IsoDate {
  const maxYear = Number(today.slice(0, 4)) + 1;
  const rewrittenCells = new Set(cells.filter((cell) => !isLoopDate(cell)));
  let orders = ALL_ORDERS;
  for (const cell of rewrittenCells) {
    orders = orders.filter((order) => parseDate(cell.value, order, maxYear) !== null);
    if (orders.length === 0) throw new LoopImportError('invalidDate', cell);
  }

  return (cell) => {
    if (!rewrittenCells.has(cell)) return cell.value;
    const [date, ...otherDates] = orders.map((order) => parseDate(cell.value, order, maxYear));
    if (date && otherDates.every((otherDate) => otherDate === date)) return date;
    throw new LoopImportError('ambiguousDate', cell);
  };
}
