import type { ReactElement } from 'react';
import { formatJobReference } from '../../../domain/jobs';
import type { RunningTimer } from '../../../domain/labor';
import { useMachine } from '../../../hooks';
import { useOpenJob } from '../useOpenJob';
import { RunningTimerPanel } from './RunningTimerPanel';

interface Props {
  timer: RunningTimer;
}

/** The running timer above a list, where it names and opens its job. */
export function RunningJobTimer({ timer }: Props): ReactElement {
  const { job } = timer;
  const machine = useMachine(job.machineId);
  const openJob = useOpenJob();
  return (
    <RunningTimerPanel
      timer={timer}
      caption={[formatJobReference(job), machine?.unitNumber].filter(Boolean).join(' · ')}
      onPress={() => openJob({ jobId: job.id, jobType: job.type })}
    />
  );
}
