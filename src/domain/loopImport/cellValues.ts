import type { Cell } from './csvTable';
import { LoopImportError } from './loopImportError';

const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d\d?)?$/i;
/** "5,000" is five thousand or five, depending on the locale of the spreadsheet. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the thousands separator, which must differ from the decimal separator. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,'\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Loop formats positions in the phone's locale, which has its own digits in Arabic and Persian. */
export function toAsciiDigits(text: string): string {
  // In both ranges, the last hexadecimal digit of the code point is the value of the digit.
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Accepts a decimal point or comma, and thousands separators where they are unambiguous. */
export function parseNumber(cell: Cell): number {
  const text = toAsciiDigits(cell.value);
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) throw new LoopImportError('ambiguousNumber', cell);
  const thousandsSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  const digits = thousandsSeparator ? text.split(thousandsSeparator).join('') : text;
  if (!NUMBER_PATTERN.test(digits)) throw new LoopImportError('invalidValue', cell);
  return Number(digits.replace(',', '.'));
}

export function parseInteger(cell: Cell, minValue: number): number {
  const number = parseNumber(cell);
  if (Number.isSafeInteger(number) && number >= minValue) return number;
  throw new LoopImportError('invalidValue', cell);
}

/** Returns the value that `valuesByName` has for the name in `cell`, in any letter case. */
export function findNamedValue<Value>(
  cell: Cell,
  valuesByName: Record<string, Value>,
): Value | undefined {
  const name = cell.value.toUpperCase().replace(' ', '_');
  return Object.hasOwn(valuesByName, name) ? valuesByName[name] : undefined;
}

export function parseNamedValue<Value>(cell: Cell, valuesByName: Record<string, Value>): Value {
  const value = findNamedValue(cell, valuesByName);
  if (value === undefined) throw new LoopImportError('invalidValue', cell);
  return value;
}
