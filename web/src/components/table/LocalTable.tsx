import { Box, Group, Paper, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Column } from './columns';
import { ExportButton } from './ExportButton';
import { PageControls } from './PageControls';
import classes from './Table.module.css';
import { TableGrid } from './TableGrid';

const PAGE_SIZE = 50;

interface Props<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
  emptyMessage?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  getRowPath?(row: Row): string | undefined;
}

/** A titled card for rows that are already in memory, such as the parts of a job. */
export function LocalTable<Row>({
  title,
  columns,
  rows,
  emptyMessage,
  actions,
  footer,
  getRowPath,
}: Props<Row>): ReactNode {
  const [page, setPage] = useState(1);
  const isPaged = rows.length > PAGE_SIZE;
  const visibleRows = isPaged ? rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE) : rows;

  return (
    <Paper component="section" withBorder className={classes.card}>
      <Group px="md" py="xs" mih={52} gap="xs">
        <Title order={2} flex={1}>
          {title}
        </Title>
        {rows.length > 0 && <ExportButton name={title} columns={columns} loadRows={() => rows} />}
        {actions}
      </Group>
      {rows.length > 0 ? (
        <TableGrid name={title} columns={columns} rows={visibleRows} getRowPath={getRowPath} />
      ) : (
        <Text c="dimmed" px="md" pb="md">
          {emptyMessage}
        </Text>
      )}
      {isPaged && (
        <PageControls
          page={page}
          pageSize={PAGE_SIZE}
          totalCount={rows.length}
          onChange={setPage}
        />
      )}
      {footer && (
        <Box px="md" py="sm" className={classes.dividedRow}>
          {footer}
        </Box>
      )}
    </Paper>
  );
}
