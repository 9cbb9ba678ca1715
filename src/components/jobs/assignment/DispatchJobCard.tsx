import { memo, type ReactElement } from 'react';
import type { Job } from '../../../domain/jobs';
import { AppText } from '../../ui';
import { JobCard } from '../JobCard';
import { AssignButton } from './AssignButton';
import { DeliveryStatus } from './DeliveryStatus';

interface Props {
  job: Job;
}

/** An open job on the dispatcher's board. */
export const DispatchJobCard = memo(function DispatchJobCardContent({ job }: Props): ReactElement {
  if (job.assigneeId === null) {
    return (
      <JobCard
        job={job}
        footer={
          <>
            {job.type === 'call' && <AppText numberOfLines={2}>{job.complaint}</AppText>}
            <AssignButton job={job} />
          </>
        }
      />
    );
  }
  const isStartedAndDelivered = job.startedAt !== null && job.deliveredAt !== null;
  return <JobCard job={job} footer={!isStartedAndDelivered && <DeliveryStatus job={job} />} />;
});
