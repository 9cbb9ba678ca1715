import type { ImportField } from '../kinds';

/** A number comes only from an XLSX cell, where it has no ambiguous separators. */
export type Cell = string | number;

/** The column index of each mapped field, by the field's key. */
export type ColumnMapping = Record<string, number | undefined>;

export const HEADER_SEARCH_ROW_COUNT = 30;

const ABBREVIATIONS = new Map([
  ...['#', 'no', 'nr', 'num', 'nbr', 'id'].map(word => [word, 'number'] as const),
  ['hrs', 'hours'],
  ['qty', 'quantity'],
  ['equip', 'equipment'],
]);

export function suggestMapping(headers: Cell[], fields: ImportField[]): ColumnMapping {
  // The second form drops a unit, as in "Price (USD)".
  const headerForms = headers
    .map(String)
    .map(header => [header, header.replace(/[([].*/, '')].map(normalizeHeader));
  const mapping: ColumnMapping = {};
  const findUnusedColumn = (alias: string): number =>
    headerForms.findIndex(
      (forms, index) => forms.includes(alias) && !Object.values(mapping).includes(index),
    );

  for (const { key, label, aliases } of fields) {
    mapping[key] = [label, ...aliases]
      .map(normalizeHeader)
      .map(findUnusedColumn)
      .find(index => index >= 0);
  }
  return mapping;
}

/** Returns the row that names the most fields. Rows much narrower than the table are titles. */
export function findHeader(
  rows: Cell[][],
  fields: ImportField[],
): { index: number; matchCount: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const tableWidth = Math.max(...candidates.map(countFilledCells));
  const matchCounts = candidates.map(row =>
    countFilledCells(row) > tableWidth / 2
      ? Object.values(suggestMapping(row, fields)).filter(index => index !== undefined).length
      : -1,
  );
  const matchCount = Math.max(...matchCounts);
  return { index: matchCounts.indexOf(matchCount), matchCount };
}

export function countFilledCells(row: Cell[]): number {
  return row.filter(cell => cell !== '').length;
}

function normalizeHeader(header: string): string {
  const words =
    header
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[\p{L}\d]+|#/gu) ?? [];
  return words.map(word => ABBREVIATIONS.get(word) ?? word).join('');
}
