import type { ImportField } from './kinds';
import {
  HEADER_SEARCH_ROW_COUNT,
  suggestMapping,
  type ColumnMapping,
} from './parsing/columnMapping';
import type { Notation } from './parsing/notation';
import type { Sheet } from './parsing/readSheets';
import type { ScheduleSettings } from './schedules';

const EXAMPLE_COUNT = 3;

/** The user's choices for reading one file. */
export interface MappingValues extends ScheduleSettings {
  sheetIndex: number;
  headerIndex: number;
  mapping: ColumnMapping;
  dateOrder: Notation['dateOrder'] | null;
  decimalSeparator: Notation['decimalSeparator'] | null;
}

export interface SheetColumn {
  name: string;
  examples: string;
}

export function suggestValues(
  sheets: Sheet[],
  fields: ImportField[],
  sheetIndex = 0,
  headerIndex = sheets[sheetIndex].headerIndex,
): MappingValues {
  return {
    sheetIndex,
    headerIndex,
    mapping: suggestMapping(sheets[sheetIndex].rows[headerIndex] ?? [], fields),
    dateOrder: null,
    decimalSeparator: null,
    templateId: null,
    intervalHours: null,
    intervalDays: null,
  };
}

export function listColumns({ rows, headerIndex }: Sheet): SheetColumn[] {
  const headers = rows[headerIndex] ?? [];
  const firstRows = rows.slice(headerIndex + 1, headerIndex + 1 + HEADER_SEARCH_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...firstRows.map(row => row.length));

  return Array.from({ length: columnCount }, (_, index) => ({
    name: String(headers[index] || `Column ${index + 1}`),
    examples: [...new Set(firstRows.map(row => String(row[index] ?? '')))]
      .filter(Boolean)
      .slice(0, EXAMPLE_COUNT)
      .join(' · '),
  }));
}
