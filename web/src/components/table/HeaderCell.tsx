import { Box, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Column, SortState } from './columns';
import classes from './Table.module.css';

const SORT_ICONS = { asc: ArrowUp, desc: ArrowDown };
const ARIA_SORT_VALUES = { asc: 'ascending', desc: 'descending' } as const;

interface Props<Row> {
  column: Column<Row>;
  sortState?: SortState;
  onSort?(sortState: SortState): void;
}

export function HeaderCell<Row>({ column, sortState, onSort }: Props<Row>): ReactNode {
  const { header, sort } = column;
  const order = sortState?.sort === sort ? sortState?.order : undefined;
  const SortIcon = order ? SORT_ICONS[order] : ChevronsUpDown;
  const label = column.getValue ? header : <VisuallyHidden>{header}</VisuallyHidden>;

  return (
    <Box
      component="th"
      scope="col"
      w={column.width}
      aria-sort={order && ARIA_SORT_VALUES[order]}
      data-format={column.format}
      data-visibility={column.visibility}
    >
      {sort && onSort ? (
        <UnstyledButton
          className={classes.sortButton}
          onClick={() => onSort({ sort, order: order === 'asc' ? 'desc' : 'asc' })}
        >
          {header}
          <SortIcon size={13} />
        </UnstyledButton>
      ) : (
        label
      )}
    </Box>
  );
}
