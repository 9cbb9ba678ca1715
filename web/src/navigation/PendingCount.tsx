import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../hooks';

const MAX_SHOWN_COUNT = 99;

export type InboxPath = '/damage-reports' | '/job-reviews';

interface Props {
  path: InboxPath;
}

export function PendingCount({ path }: Props): ReactNode {
  const count = useApiQuery(path, { query: { pageSize: 1 } }).data?.totalCount ?? 0;

  return (
    count > 0 && (
      <Badge color="yellow" ml="auto" px={7} h={20}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Badge>
    )
  );
}
