import { Group, Pagination, Text } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { formatDecimal } from '../../../../src/domain/numbers';
import classes from './Table.module.css';

interface Props {
  page: number;
  pageSize: number;
  totalCount: number;
  onChange(page: number): void;
}

export function PageControls({ page, pageSize, totalCount, onChange }: Props): ReactNode {
  const pageCount = Math.ceil(totalCount / pageSize);
  const firstRow = (page - 1) * pageSize + 1;
  const lastRow = Math.min(page * pageSize, totalCount);

  // The last page disappears when its rows leave the list.
  useEffect(() => {
    if (page > pageCount) {
      onChange(pageCount);
    }
  }, [page, pageCount, onChange]);

  return (
    <Group justify="space-between" px="md" mih={48} className={classes.dividedRow}>
      <Text size="xs" c="dimmed" aria-live="polite">
        {formatDecimal(firstRow)}–{formatDecimal(lastRow)} of {formatDecimal(totalCount)}
      </Text>
      <Pagination
        size="sm"
        radius="sm"
        hideWithOnePage
        total={pageCount}
        value={page}
        onChange={onChange}
        getControlProps={control => ({ 'aria-label': `Go to the ${control} page` })}
        getItemProps={itemPage => ({ 'aria-label': `Page ${itemPage}` })}
      />
    </Group>
  );
}
