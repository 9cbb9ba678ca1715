import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { formatDecimal } from '../../../../../src/domain/numbers';
import type { ImportField } from '../kinds';
import { countFilledCells, findHeader, HEADER_SEARCH_ROW_COUNT, type Cell } from './columnMapping';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

/** The TextDecoder label of each encoding that chardet may choose. */
const DECODER_LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
};

// The empty string is Papa Parse's own guess.
const DELIMITERS = ['', ',', ';', '\t', '|'];

const UNREADABLE_MESSAGE =
  'This file cannot be read. Save it as CSV or XLSX, without a password, and try again.';

export interface Sheet {
  name: string;
  /** Includes empty rows, so that a row's line number is its index plus 1. */
  rows: Cell[][];
  /** -1 when the sheet has no header row. */
  headerIndex: number;
}

/** A refusal of the whole file. Its message is for the user. */
export class FileError extends Error {}

/** Returns the file's sheets that have data, best match for `fields` first. */
export async function readSheets(file: File, fields: ImportField[]): Promise<Sheet[]> {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new FileError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
    );
  }
  const tables = /\.xls[xm]?$/i.test(file.name)
    ? await readWorkbook(file)
    : [{ name: file.name, rows: parseCsv(await decodeText(file), fields) }];

  const sheets = tables
    .filter(({ rows }) => countFilledRows(rows) > 1)
    .map(table => ({ ...table, header: findHeader(table.rows, fields) }))
    .sort((first, second) => second.header.matchCount - first.header.matchCount)
    .map(({ name, rows, header }) => ({ name, rows, headerIndex: header.index }));

  if (sheets.length === 0) {
    throw new FileError(
      'This file has no rows to import. It needs a line of headings and at least one row.',
    );
  }
  if (
    sheets.some(
      ({ rows, headerIndex }) => countFilledRows(rows.slice(headerIndex + 1)) > MAX_ROW_COUNT,
    )
  ) {
    throw new FileError(
      `This file has more than ${formatDecimal(MAX_ROW_COUNT)} rows. Split it and import each part.`,
    );
  }
  return sheets;
}

async function readWorkbook(file: File): Promise<Omit<Sheet, 'headerIndex'>[]> {
  try {
    const sheets = await readXlsxFile(file);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(normalizeCell)),
    }));
  } catch (cause) {
    throw new FileError(UNREADABLE_MESSAGE, { cause });
  }
}

async function decodeText(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(DECODER_LABELS),
    compatNames: false,
    maxBytes: MAX_FILE_MEGABYTES * 2 ** 20,
  });
  if (!encoding) {
    throw new FileError(UNREADABLE_MESSAGE);
  }
  return new TextDecoder(DECODER_LABELS[encoding]).decode(bytes);
}

function parseCsv(text: string, fields: ImportField[]): Cell[][] {
  const lines = text.replace(/\r\n?/g, '\n');
  // Title rows and decimal commas mislead the guess, so the delimiter that reveals the header wins.
  const matchCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(lines, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(data, fields).matchCount;
  });
  const delimiter = DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new FileError(
      `Line ${quoteError.row! + 1} has an unmatched quotation mark. Correct it and try again.`,
    );
  }
  return data.map(row => row.map(normalizeCell));
}

function normalizeCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    // A workbook has no time zone; the reader returns its wall-clock time as UTC.
    return value.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '');
  }
  return (
    String(value ?? '')
      .replaceAll('\0', '')
      .replace(/[\u200B\uFEFF]/g, '')
      .replace(/[\u00A0\u202F]/g, ' ')
      .trim()
      // Exports protect text from spreadsheets as ="007" or as '=text.
      .replace(/^="(.*)"$|^'(?=[=+\-@])/, '$1')
      .normalize()
  );
}

function countFilledRows(rows: Cell[][]): number {
  return rows.filter(row => countFilledCells(row) > 0).length;
}
