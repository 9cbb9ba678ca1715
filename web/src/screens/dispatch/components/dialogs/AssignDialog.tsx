import { Alert } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../../src/api/schema';
import { FormDialog, TechnicianPicker } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { formatJobTitle } from '../../jobLabels';

interface Props {
  job: JobSummary;
  onClose(): void;
}

export function AssignDialog({ job, onClose }: Props): ReactNode {
  const assignJob = useOperation('assignJob');
  const form = useForm({ initialValues: { assigneeId: job.assigneeId } });
  const title = formatJobTitle(job);
  const canUnassign = job.assigneeId !== null && job.startedAt === null;

  return (
    <FormDialog
      title={`Assign ${title}`}
      submitLabel={canUnassign && !form.values.assigneeId ? 'Unassign' : 'Assign'}
      form={form}
      onSubmit={({ assigneeId }) =>
        assignJob.send(
          { jobId: job.id, assigneeId },
          {
            baseVersion: job.version,
            successMessage: `${title} ${assigneeId ? 'assigned' : 'unassigned'}`,
          },
        )
      }
      onClose={onClose}
    >
      <TechnicianPicker
        label="Technician"
        description={canUnassign && 'Clear the name to unassign the job.'}
        required={!canUnassign}
        data-autofocus
        {...form.getInputProps('assigneeId')}
      />
      {job.timerStartAt && (
        <Alert color="yellow">Reassigning stops {job.assigneeName}’s running timer.</Alert>
      )}
    </FormDialog>
  );
}
