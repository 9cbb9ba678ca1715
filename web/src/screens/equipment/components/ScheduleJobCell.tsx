import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { JOB_STATUS_LABELS } from '../../../../../src/domain/labels';
import { RecordLink } from '../../../components';
import { useOperation } from '../../../hooks';

interface Props {
  overview: ScheduleOverview;
}

/** Links to the schedule's open job, or offers to create one. */
export function ScheduleJobCell({ overview }: Props): ReactNode {
  const startService = useOperation('startService');
  const { schedule, openJob, templateName, unitNumber } = overview;

  if (openJob) {
    return <RecordLink to={`/jobs/${openJob.id}`}>{describeOpenJob(overview)}</RecordLink>;
  }
  return (
    <Button
      variant="light"
      size="compact-sm"
      aria-label={`Start now: ${templateName} on ${unitNumber}`}
      loading={startService.isPending}
      // A retry with a new id cannot duplicate the job, because a schedule has at most one open.
      onClick={() =>
        startService.trySend(
          { id: generateUuid(), scheduleId: schedule.id },
          { successMessage: `PM job created for ${unitNumber}` },
        )
      }
    >
      Start now
    </Button>
  );
}

export function describeOpenJob({ schedule, openJob }: ScheduleOverview): string {
  if (!openJob) {
    return '';
  }
  if (openJob.scheduleId !== schedule.id) {
    return `In ${openJob.name}`;
  }
  return openJob.status === 'due' ? 'Not started' : JOB_STATUS_LABELS[openJob.status];
}
