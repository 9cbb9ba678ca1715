import type { ReactElement } from 'react';
import { RunningTimerPanel, useOpenJob } from '../../../components/jobs';
import { formatJobReference } from '../../../domain/jobs';
import type { RunningTimer } from '../../../domain/labor';
import { useMachine } from '../../../hooks';

export function RunningJobTimer({ job, entry }: RunningTimer): ReactElement {
  const machine = useMachine(job.machineId);
  const openJob = useOpenJob();

  return (
    <RunningTimerPanel
      startAt={entry.startAt}
      caption={[formatJobReference(job), machine?.unitNumber].filter(Boolean).join(' · ')}
      onPress={() => openJob({ jobId: job.id, jobType: job.type })}
    />
  );
}
