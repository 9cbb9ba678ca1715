import Papa from 'papaparse';
import type { Formatters } from '../../utils/formatters';
import type { CellFormat, CellValue, Column } from './columns';

// Excel reads a file without it in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses a formula that contains a line break or follows a space.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function buildCsv<Row>(columns: Column<Row>[], rows: Row[], formatters: Formatters): string {
  const exportedColumns = columns.filter(column => column.getValue);
  const records = rows.map(row =>
    exportedColumns.map(column => convertCell(column.getValue!(row), column.format, formatters)),
  );
  const headers = exportedColumns.map(column => column.header);
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...records], { escapeFormulae: FORMULA_PATTERN });
}

function convertCell(
  value: CellValue,
  format: CellFormat | undefined,
  formatters: Formatters,
): CellValue {
  if (!value) {
    return value;
  }
  switch (format) {
    case 'money':
      return Number(value) / 100;
    case 'date':
      return formatters.formatInTimeZone(String(value), 'yyyy-MM-dd');
    case 'dateTime':
      return formatters.formatInTimeZone(String(value), 'yyyy-MM-dd HH:mm');
    default:
      return value;
  }
}
