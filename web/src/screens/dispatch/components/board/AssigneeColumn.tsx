import { Badge, Box, Group, Stack, Text, Title } from '@mantine/core';
import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import { useState, type DragEvent, type ReactNode } from 'react';
import type { BoardColumn } from '../../../../../../src/api/schema';
import { formatDecimal } from '../../../../../../src/domain/numbers';
import { RecordLink } from '../../../../components';
import classes from './Board.module.css';

interface Props {
  column: BoardColumn;
  now: number;
  /** Given while the dragged job can move to this column. */
  onDrop?(): void;
  children: ReactNode;
}

export function AssigneeColumn({ column, now, onDrop, children }: Props): ReactNode {
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const { assigneeId, jobCount } = column;
  const title = assigneeId ? column.assigneeName : 'Unassigned';
  const listFilter = assigneeId ? `assigneeId=${assigneeId}&status=open` : 'status=unassigned';

  function handleDragOver(event: DragEvent): void {
    if (onDrop) {
      event.preventDefault();
      setIsDraggedOver(true);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(false);
    onDrop?.();
  }

  return (
    <section
      aria-label={title}
      className={classes.column}
      data-unassigned={!assigneeId || undefined}
      data-drop-target={isDraggedOver || undefined}
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={handleDrop}
    >
      <Box px="sm" pt="sm" pb={8}>
        <Group gap="xs" justify="space-between" wrap="nowrap">
          <Title order={2} lineClamp={1}>
            {title}
          </Title>
          {!column.isActive && <Badge color="red">Disabled</Badge>}
        </Group>
        <Text size="xs" c="dimmed">
          {formatDecimal(jobCount)} open
          {assigneeId && ` · ${describeLastSync(column.lastSyncedAt, now)}`}
        </Text>
      </Box>
      <Stack gap={8} px={6} pb={6} className={classes.cards}>
        {children}
        {jobCount === 0 && (
          <Text c="dimmed" ta="center" py="xl">
            {assigneeId ? 'No work assigned' : 'Nothing is waiting'}
          </Text>
        )}
        {jobCount > column.jobs.length && (
          <Text ta="center" py="xs">
            <RecordLink to={`/jobs?${listFilter}`}>View all open jobs</RecordLink>
          </Text>
        )}
      </Stack>
    </section>
  );
}

function describeLastSync(lastSyncedAt: string | null, now: number): string {
  if (!lastSyncedAt) {
    return 'Never synced';
  }
  return differenceInMinutes(now, lastSyncedAt) < 1
    ? 'Synced just now'
    : `Synced ${formatDistanceStrict(lastSyncedAt, now)} ago`;
}
