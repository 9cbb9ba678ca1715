import type { PartUnit } from '../../../../../src/api/schema';
import { roundDecimal } from '../../../../../src/domain/numbers';
import { PART_UNITS } from '../../../../../src/domain/parts';
import type { FieldType } from '../kinds';
import type { Cell } from './columnMapping';
import { parseDate } from './dates';
import type { Notation } from './notation';
import { parseNumber } from './numbers';

export type FieldValue = string | number | boolean;

interface CellParser {
  /** Returns null for a cell that is not a value of this type. */
  parseCell(cell: Cell, notation: Notation): FieldValue | null;
  /** Tells the user how to correct such a cell. */
  correction: string;
}

const BLANK_PATTERN = /^([-–—?*`]*|#?n\/a|null)$/i;

/** A spreadsheet keeps 15 digits of a number and replaces the rest with zeros. */
const MIN_TRUNCATED_NUMBER = 1e15;

const UNIT_PATTERNS: Record<PartUnit, RegExp> = {
  ea: /^(ea|each|pcs?|pieces?)\.?$/i,
  L: /^(l|ltrs?|lit(er|re)s?)\.?$/i,
  qt: /^(qts?|quarts?)\.?$/i,
  gal: /^(gals?|gallons?)\.?$/i,
  kg: /^(kgs?|kilo(gram)?s?)\.?$/i,
};

export const CELL_PARSERS: Record<FieldType, CellParser> = {
  text: { parseCell: String, correction: 'Check this value.' },
  identifier: {
    parseCell: parseIdentifier,
    correction: 'The spreadsheet has dropped digits. Format the column as text and enter it again.',
  },
  integer: { parseCell: parseInteger, correction: 'Enter a whole number.' },
  decimal: {
    parseCell: (cell, notation) => parseNumber(cell, notation.decimalSeparator),
    correction: 'Enter a number.',
  },
  money: { parseCell: parseCents, correction: 'Enter an amount.' },
  date: {
    parseCell: (cell, notation) => parseDate(String(cell), notation.dateOrder),
    correction: 'Enter a date, such as 2025-02-28.',
  },
  boolean: { parseCell: parseBoolean, correction: 'Enter Yes or No.' },
  terms: { parseCell: parseTermsDays, correction: 'Enter a number of days, such as 30 or Net 30.' },
  unit: {
    parseCell: cell => PART_UNITS.find(unit => UNIT_PATTERNS[unit].test(String(cell))) ?? null,
    correction: `Enter one of ${PART_UNITS.join(', ')}.`,
  },
};

export type CellReader = (cell: Cell, type: FieldType) => FieldValue | null;

/** The reader caches dates, which are slow to parse and repeat throughout a file. */
export function createCellReader(notation: Notation): CellReader {
  const dates = new Map<Cell, FieldValue | null>();
  return (cell, type) => {
    const { parseCell } = CELL_PARSERS[type];
    if (type !== 'date') {
      return parseCell(cell, notation);
    }
    const date = dates.get(cell) ?? parseCell(cell, notation);
    dates.set(cell, date);
    return date;
  };
}

/** Whether the cell is empty, or holds a word that stands for an empty cell. */
export function isBlankCell(cell: Cell, type: FieldType): boolean {
  const isText = type === 'text' || type === 'identifier';
  return BLANK_PATTERN.test(String(cell)) || (!isText && /^(na|none|unknown)$/i.test(String(cell)));
}

function parseIdentifier(cell: Cell): string | null {
  const isTruncated =
    typeof cell === 'number' ? cell >= MIN_TRUNCATED_NUMBER : /^\d([.,]\d+)?E\+\d+$/i.test(cell);
  return isTruncated ? null : String(cell);
}

function parseInteger(cell: Cell): number | null {
  const value = parseNumber(cell, null);
  return Number.isInteger(value) ? value : null;
}

function parseCents(cell: Cell, notation: Notation): number | null {
  const amount = parseNumber(cell, notation.decimalSeparator);
  return amount === null ? null : Math.round(roundDecimal(amount * 100));
}

function parseBoolean(cell: Cell): boolean | null {
  if (/^(y|yes|true|1|x|exempt)$/i.test(String(cell))) {
    return true;
  }
  return /^(n|no|false|0|taxable)$/i.test(String(cell)) ? false : null;
}

function parseTermsDays(cell: Cell): number | null {
  const text = String(cell);
  return /^(cod|due (up)?on receipt)$/i.test(text)
    ? 0
    : parseInteger(text.replace(/^net|days?$/gi, ''));
}
