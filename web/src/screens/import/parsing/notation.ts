import type { FieldType, ImportField } from '../kinds';
import type { ColumnMapping } from './columnMapping';
import { inferDateOrder, isAmbiguousDate, type DateOrder } from './dates';
import { inferDecimalSeparator, isAmbiguousNumber, type DecimalSeparator } from './numbers';
import type { Sheet } from './readSheets';

/** How a file writes its dates and numbers. */
export interface Notation {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
}

interface CellText {
  line: number;
  text: string;
}

/** Either what the file settles, or the first value whose reading the user must choose. */
type Inference<Value> =
  { value: Value; ambiguousCell?: undefined } | { value?: undefined; ambiguousCell: CellText };

export type InferredNotation = { [Key in keyof Notation]: Inference<Notation[Key]> };

export function inferNotation(
  sheet: Sheet,
  fields: ImportField[],
  mapping: ColumnMapping,
): InferredNotation {
  function listCells(...types: FieldType[]): CellText[] {
    const columnIndexes = fields
      .filter(field => types.includes(field.type))
      .flatMap(field => mapping[field.key] ?? []);
    return sheet.rows.flatMap((row, rowIndex) =>
      columnIndexes.flatMap(columnIndex => {
        const text = row[columnIndex];
        return rowIndex > sheet.headerIndex && typeof text === 'string'
          ? { line: rowIndex + 1, text }
          : [];
      }),
    );
  }

  return {
    dateOrder: inferValue(listCells('date'), inferDateOrder, isAmbiguousDate, 'monthFirst'),
    decimalSeparator: inferValue(
      listCells('decimal', 'money'),
      inferDecimalSeparator,
      isAmbiguousNumber,
      '.',
    ),
  };
}

function inferValue<Value>(
  cells: CellText[],
  getEvidence: (text: string) => Value | null,
  isAmbiguous: (text: string) => boolean,
  defaultValue: Value,
): Inference<Value> {
  const evidence = [...new Set(cells.map(cell => getEvidence(cell.text)))].filter(
    value => value !== null,
  );
  const ambiguousCell =
    evidence.length === 1 ? undefined : cells.find(cell => isAmbiguous(cell.text));
  return ambiguousCell ? { ambiguousCell } : { value: evidence[0] ?? defaultValue };
}
