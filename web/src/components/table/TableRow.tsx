import { Checkbox } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useFormatters } from '../../hooks';
import { RecordLink } from '../ui/RecordLink';
import { formatCell, type Column } from './columns';
import classes from './Table.module.css';
import type { RowSelection } from './useRowSelection';

interface Props<Row> {
  row: Row;
  columns: Column<Row>[];
  path?: string;
  selection?: RowSelection<Row>;
}

export function TableRow<Row>({ row, columns, path, selection }: Props<Row>): ReactNode {
  const formatters = useFormatters();
  const navigate = useNavigate();

  function handleClick(event: MouseEvent<HTMLElement>): void {
    const target = event.target as HTMLElement;
    // React also bubbles clicks from the portal of a cell's dialog or menu.
    const isRowClick =
      event.currentTarget.contains(target) &&
      !target.closest(`a, button, input, label, .${classes.selectionCell}`);
    if (path && isRowClick && !window.getSelection()?.toString()) {
      navigate(path);
    }
  }

  return (
    <tr
      data-clickable={path ? true : undefined}
      data-selected={selection?.isSelected(row) || undefined}
      onClick={handleClick}
    >
      {selection && (
        <td className={classes.selectionCell}>
          <Checkbox
            size="xs"
            aria-label={`Select ${columns[0].getValue?.(row)}`}
            checked={selection.isSelected(row)}
            onChange={event => selection.setSelected([row], event.currentTarget.checked)}
          />
        </td>
      )}
      {columns.map((column, index) => {
        const content = column.render
          ? column.render(row)
          : formatCell(column.getValue?.(row), column.format, formatters);
        return (
          <td
            key={column.header}
            data-format={column.getValue ? column.format : 'actions'}
            data-visibility={column.visibility}
          >
            {index === 0 && path ? <RecordLink to={path}>{content}</RecordLink> : content}
          </td>
        );
      })}
    </tr>
  );
}
