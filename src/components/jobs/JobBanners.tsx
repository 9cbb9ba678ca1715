import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { isDispatcher } from '../../domain/roles';
import { useCurrentUser } from '../../hooks';
import { formatDateTime } from '../../utils/formatTime';
import { ConflictBanners } from '../sync';
import { Banner } from '../ui';
import type { LoadedJob } from './JobLoader';

type Props = Pick<LoadedJob, 'job' | 'isRemoved'>;

/** Explains a conflict, a reassignment, a hold or a closed job. */
export function JobBanners({ job, isRemoved }: Props): ReactElement {
  const user = useCurrentUser();

  return (
    <>
      <ConflictBanners jobId={job.id} />
      {isRemoved && !isDispatcher(user) && (
        <Banner
          tone="warning"
          icon={UserRoundX}
          title="No longer assigned to you"
          message="What you recorded still goes to the office."
        />
      )}
      {job.type === 'call' && job.status === 'on_hold' && (
        <Banner
          tone="warning"
          icon={CirclePause}
          title="Reason for hold"
          message={job.holdReason}
        />
      )}
      {job.status === 'cancelled' && job.closedAt && (
        <Banner
          tone="danger"
          icon={Ban}
          title={`Cancelled ${formatDateTime(job.closedAt)}`}
          message={job.cancelReason}
        />
      )}
      {job.completedAt && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={`Completed ${formatDateTime(job.completedAt)}`}
        />
      )}
    </>
  );
}
