import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { BillableJob } from '../../../../../src/api/schema';
import { RecordLink } from '../../../components';
import { BILLABLE_REASON_LABELS } from '../labels';

interface Props {
  job: BillableJob;
}

export function BillableJobTitle({ job }: Props): ReactNode {
  return (
    <Group gap={6}>
      <RecordLink to={`/jobs/${job.id}`}>{job.jobTitle}</RecordLink>
      {job.hasUndecidedDamage && <Badge color="red">Damage</Badge>}
      {job.reason !== 'completed' && (
        <Badge color="yellow">{BILLABLE_REASON_LABELS[job.reason]}</Badge>
      )}
    </Group>
  );
}
