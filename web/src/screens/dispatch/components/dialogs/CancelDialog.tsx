import { Alert, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../../src/api/schema';
import { FormDialog } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { formatJobTitle } from '../../jobLabels';

interface Props {
  job: JobSummary;
  onClose(): void;
}

export function CancelDialog({ job, onClose }: Props): ReactNode {
  const cancelJob = useOperation('cancelJob');
  const form = useForm({ initialValues: { reason: '' } });
  const title = formatJobTitle(job);

  return (
    <FormDialog
      title={`Cancel ${title}?`}
      submitLabel="Cancel job"
      isDestructive
      form={form}
      onSubmit={({ reason }) =>
        cancelJob.send(
          { jobId: job.id, reason },
          { baseVersion: job.version, successMessage: `${title} cancelled` },
        )
      }
      onClose={onClose}
    >
      <Text>
        {job.type === 'pm'
          ? 'If this service is still due, a new job is created in 7 days. To stop it for good, archive the machine’s schedule.'
          : 'Its labor, parts and photos are kept, and you can reopen it later.'}
      </Text>
      {job.isMachineDown && (
        <Alert color="yellow">
          {job.unitNumber} goes back in service, unless another open call marks it down.
        </Alert>
      )}
      <Textarea label="Reason" data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
