import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../hooks';

const MAX_SHOWN_COUNT = 99;

/** A list whose rows wait for the office. */
export interface PendingList {
  path: '/damage-reports' | '/job-reviews' | '/users';
  query?: object;
}

export function PendingCount({ path, query }: PendingList): ReactNode {
  const count = useApiQuery(path, { query: { ...query, pageSize: 1 } }).data?.totalCount ?? 0;

  return (
    count > 0 && (
      <Badge color="yellow" ml="auto" px={7} h={20}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Badge>
    )
  );
}
