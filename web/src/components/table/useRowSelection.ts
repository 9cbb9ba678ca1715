import { useMap } from '@mantine/hooks';
import { getRowId } from '../../api/requests';

export interface RowSelection<Row> {
  rows: Row[];
  isSelected(row: Row): boolean;
  setSelected(rows: Row[], isSelected: boolean): void;
  clearSelection(): void;
}

/** Keeps a selection across pages and searches. A selected row in `visibleRows` has its latest values. */
export function useRowSelection<Row>(visibleRows: Row[]): RowSelection<Row> {
  const selectedRows = useMap<string, Row>();
  const visibleRowsByKey = new Map(visibleRows.map(row => [getRowKey(row), row]));

  return {
    rows: [...selectedRows].map(([key, row]) => visibleRowsByKey.get(key) ?? row),
    isSelected: row => selectedRows.has(getRowKey(row)),
    setSelected(rows, isSelected) {
      for (const row of rows) {
        if (isSelected) {
          selectedRows.set(getRowKey(row), row);
        } else {
          selectedRows.delete(getRowKey(row));
        }
      }
    },
    clearSelection: () => selectedRows.clear(),
  };
}

function getRowKey(row: unknown): string {
  return getRowId(row) ?? JSON.stringify(row);
}
