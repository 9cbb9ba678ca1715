import type { ReactNode } from 'react';
import type { SortOrder } from '../../../../src/api/schema';
import { formatDecimal, formatHours } from '../../../../src/domain/numbers';
import { EMPTY_VALUE, type Formatters } from '../../utils/formatters';

export type CellValue = string | number | null | undefined;

/** `money` takes cents; `date` takes a date or an instant. */
export type CellFormat = 'money' | 'number' | 'hours' | 'percent' | 'date' | 'dateTime';

export interface Column<Row> {
  header: string;
  /** The value for the cell and the CSV export. A column without it holds actions. */
  getValue?(row: Row): CellValue;
  format?: CellFormat;
  /** Replaces the formatted value on screen. */
  render?(row: Row): ReactNode;
  /** The API's `sort` value for this column. */
  sort?: string;
  /** `wide` hides the column below 1,280 px; `export` leaves it to the CSV file. */
  visibility?: 'wide' | 'export';
  width?: number | string;
}

export interface SortState {
  sort: string;
  order: SortOrder;
}

export function formatCell(
  value: CellValue,
  format: CellFormat | undefined,
  formatters: Formatters,
): string {
  if (value === null || value === undefined || value === '') {
    return EMPTY_VALUE;
  }
  switch (format) {
    case 'money':
      return formatters.formatMoney(Number(value));
    case 'number':
      return formatDecimal(Number(value));
    case 'hours':
      return formatHours(Number(value));
    case 'percent':
      return `${formatDecimal(Number(value))}%`;
    case 'date':
      return formatters.formatDate(String(value));
    case 'dateTime':
      return formatters.formatDateTime(String(value));
    default:
      return String(value);
  }
}
