import { Badge, type MantineColor } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobStatus } from '../../../../src/api/schema';
import { JOB_STATUS_LABELS } from '../../../../src/domain/labels';

const STATUS_COLORS: Record<JobStatus, MantineColor> = {
  new: 'gray',
  assigned: 'gray',
  due: 'yellow',
  in_progress: 'blue',
  on_hold: 'yellow',
  completed: 'green',
  cancelled: 'gray',
};

interface Props {
  status: JobStatus;
}

export function JobStatusBadge({ status }: Props): ReactNode {
  return <Badge color={STATUS_COLORS[status]}>{JOB_STATUS_LABELS[status]}</Badge>;
}
