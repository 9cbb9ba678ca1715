import type { KindDefinition } from '../kinds';
import {
  CELL_PARSERS,
  createCellReader,
  isBlankCell,
  type CellReader,
  type FieldValue,
} from './cells';
import { countFilledCells, type Cell, type ColumnMapping } from './columnMapping';
import type { Notation } from './notation';
import type { Sheet } from './readSheets';

export interface ImportRow {
  line: number;
  /** The API's row. */
  values: Record<string, FieldValue | undefined>;
}

export interface RowError {
  line: number;
  /** The field's label. It is absent, like `value`, for an error about the whole line. */
  field?: string;
  value?: string;
  message: string;
}

export interface ParsedRows {
  rows: ImportRow[];
  errors: RowError[];
}

/** Converts each line below the header to a row or to its errors. Empty lines and repeated headers are neither. */
export function parseRows(
  sheet: Sheet,
  kind: KindDefinition,
  mapping: ColumnMapping,
  notation: Notation,
): ParsedRows {
  const headers: Cell[] | undefined = sheet.rows[sheet.headerIndex];
  const headerText = headers?.join();
  const readCell = createCellReader(notation);
  const rowsByIdentity = new Map<string, ImportRow>();
  const errors: RowError[] = [];

  sheet.rows.forEach((cells, index) => {
    if (
      index <= sheet.headerIndex ||
      countFilledCells(cells) === 0 ||
      cells.join() === headerText
    ) {
      return;
    }
    const line = index + 1;
    const shapeError = findShapeError(cells, headers);
    if (shapeError) {
      errors.push({ line, message: shapeError });
      return;
    }
    const { values, cellErrors } = parseCells(cells, kind, mapping, readCell);
    if (cellErrors.length > 0) {
      errors.push(...cellErrors.map(error => ({ ...error, line })));
      return;
    }

    const identity = JSON.stringify(kind.identityKeys.map(key => values[key])).toLowerCase();
    const firstRow = rowsByIdentity.get(identity);
    if (firstRow) {
      const [{ key, label }] = kind.fields;
      const message = `Lines ${firstRow.line} and ${line} are the same ${kind.noun}. Skipping keeps line ${firstRow.line}.`;
      errors.push({ line, field: label, value: String(values[key]), message });
    } else {
      rowsByIdentity.set(identity, { line, values });
    }
  });
  return { rows: [...rowsByIdentity.values()], errors };
}

function findShapeError(cells: Cell[], headers: Cell[] | undefined): string | null {
  if (headers && countFilledCells(cells.slice(headers.length)) > 0) {
    return 'This line has more values than there are columns. Put quotation marks around a value that contains the separator.';
  }
  const firstText = String(cells.find(cell => cell !== ''));
  if (/^(grand |sub-?)?totals?\b\P{L}*$/iu.test(firstText)) {
    return 'This line is a total.';
  }
  const isLonePhrase = countFilledCells(cells) === 1 && firstText.includes(' ');
  return isLonePhrase && headers && headers.length > 2
    ? 'This line looks like a note. If it is not, fill in one more column.'
    : null;
}

function parseCells(
  cells: Cell[],
  kind: KindDefinition,
  mapping: ColumnMapping,
  readCell: CellReader,
): { values: ImportRow['values']; cellErrors: Omit<RowError, 'line'>[] } {
  const values: ImportRow['values'] = {};
  const cellErrors: Omit<RowError, 'line'>[] = [];

  for (const { key, label, type, isRequired } of kind.fields) {
    const columnIndex = mapping[key];
    const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    if (isBlankCell(cell, type)) {
      if (isRequired) {
        cellErrors.push({ field: label, value: String(cell), message: `${label} is required.` });
      }
      continue;
    }
    const value = readCell(cell, type);
    if (value === null) {
      cellErrors.push({
        field: label,
        value: String(cell),
        message: CELL_PARSERS[type].correction,
      });
    } else {
      values[key] = value;
    }
  }
  return { values, cellErrors };
}
