import { Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import { getRowId } from '../../api/requests';
import type { Column, SortState } from './columns';
import { HeaderCell } from './HeaderCell';
import classes from './Table.module.css';
import { TableRow } from './TableRow';
import type { RowSelection } from './useRowSelection';

interface Props<Row> {
  name: string;
  columns: Column<Row>[];
  rows: Row[];
  isStale?: boolean;
  sortState?: SortState;
  selection?: RowSelection<Row>;
  getRowPath?(row: Row): string | undefined;
  onSort?(sortState: SortState): void;
}

export function TableGrid<Row>({
  name,
  columns,
  rows,
  isStale,
  sortState,
  selection,
  getRowPath,
  onSort,
}: Props<Row>): ReactNode {
  const visibleColumns = columns.filter(column => column.visibility !== 'export');
  const selectedCount = selection ? rows.filter(selection.isSelected).length : 0;

  return (
    <div className={classes.scrollArea} tabIndex={0}>
      <table className={classes.table} aria-label={name} aria-busy={isStale}>
        <thead>
          <tr>
            {selection && (
              <th scope="col" className={classes.selectionCell}>
                <Checkbox
                  size="xs"
                  aria-label="Select all on this page"
                  checked={selectedCount === rows.length}
                  indeterminate={selectedCount > 0 && selectedCount < rows.length}
                  onChange={event => selection.setSelected(rows, event.currentTarget.checked)}
                />
              </th>
            )}
            {visibleColumns.map(column => (
              <HeaderCell
                key={column.header}
                column={column}
                sortState={sortState}
                onSort={onSort}
              />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <TableRow
              key={getRowId(row) ?? index}
              row={row}
              columns={visibleColumns}
              path={getRowPath?.(row)}
              selection={selection}
            />
          ))}
        </tbody>
      </table>
    </div>
  );
}
