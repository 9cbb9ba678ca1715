import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { canWorkOnJob, type Job } from '../../domain/jobs';
import { useCurrentUser, useJobDetail, useRefresh } from '../../hooks';
import { BackHeader, EmptyState, Screen } from '../ui';

export interface LoadedJob<JobKind extends Job = Job> {
  job: JobKind;
  /** The job is no longer in the user's sync scope. */
  isRemoved: boolean;
  isReadOnly: boolean;
}

interface Props {
  jobId: string;
  children: (loadedJob: LoadedJob) => ReactElement | false;
}

/** Renders a job's screen, or an explanation while the job is not on this phone. */
export function JobLoader({ jobId, children }: Props): ReactElement | false {
  const user = useCurrentUser();
  const { job, isRemoved } = useJobDetail(jobId);
  const { refreshRecords } = useRefresh();

  if (job) {
    return children({ job, isRemoved, isReadOnly: isRemoved || !canWorkOnJob(job, user) });
  }
  return (
    <Screen>
      <BackHeader title="Job" />
      <EmptyState
        icon={FileSearch}
        title="This job isn’t on your phone"
        message="It may still be downloading, or it may have been assigned to someone else."
        action={{ label: 'Check again', onPress: refreshRecords }}
      />
    </Screen>
  );
}
