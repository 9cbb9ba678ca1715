import { Group, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Table.module.css';

const ROW_COUNT = 6;

export function TableSkeleton(): ReactNode {
  return (
    <div role="status" aria-label="Loading">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Group key={index} h={40} px="md" gap="xl" className={classes.dividedRow}>
          <Skeleton h={12} flex={1} />
          <Skeleton h={12} flex={3} />
          <Skeleton h={12} flex={2} />
        </Group>
      ))}
    </div>
  );
}
