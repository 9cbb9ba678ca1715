import type { ReactElement } from 'react';
import type { Job } from '../../../domain/jobs';
import { useSaveOperation } from '../../../hooks';
import { OptionSheet, useRunAction } from '../../ui';
import { UNASSIGNED_OPTION, useTechnicianOptions } from './useTechnicianOptions';

interface Props {
  job: Job;
}

export function AssignSheet({ job }: Props): ReactElement {
  const technicianOptions = useTechnicianOptions();
  const saveOperation = useSaveOperation();
  const runAction = useRunAction();

  function assignJob(assigneeId: string | null): void {
    if (assigneeId === job.assigneeId) {
      return;
    }
    const assignee = technicianOptions.find(option => option.value === assigneeId);
    runAction(
      () => saveOperation('assignJob', { jobId: job.id, assigneeId }),
      assignee ? `Assigned to ${assignee.label}` : 'Job unassigned',
    );
  }

  return (
    <OptionSheet
      title="Assign to"
      options={job.startedAt ? technicianOptions : [...technicianOptions, UNASSIGNED_OPTION]}
      value={job.assigneeId}
      onSelect={assignJob}
    />
  );
}
