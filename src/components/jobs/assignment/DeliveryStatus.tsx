import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { isJobOpen, type Job } from '../../../domain/jobs';
import { formatDateTime } from '../../../utils/formatTime';
import { IconLabel } from '../../ui';

interface Props {
  job: Job;
}

/** Says whether the assignee's phone has acknowledged the assignment. */
export function DeliveryStatus({ job }: Props): ReactElement | null {
  if (job.assigneeId === null || !isJobOpen(job)) {
    return null;
  }
  return job.deliveredAt ? (
    <IconLabel icon={CheckCheck} label={`Reached the phone ${formatDateTime(job.deliveredAt)}`} />
  ) : (
    <IconLabel icon={Clock} tone="warning" label="Has not reached the phone yet" />
  );
}
