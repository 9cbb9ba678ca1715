import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../src/api/schema';
import { isJobOpen } from '../../../../../src/domain/jobs';

interface Props {
  job: JobSummary;
}

export function UrgencyBadges({ job }: Props): ReactNode {
  return (
    isJobOpen(job) && (
      <>
        {job.priority === 'urgent' && <Badge color="red">Urgent</Badge>}
        {job.isMachineDown && <Badge color="red">Machine down</Badge>}
      </>
    )
  );
}
