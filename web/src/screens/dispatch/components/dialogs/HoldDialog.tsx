import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../../src/api/schema';
import { FormDialog } from '../../../../components';
import { useOperation } from '../../../../hooks';

interface Props {
  job: JobSummary;
  onClose(): void;
}

export function HoldDialog({ job, onClose }: Props): ReactNode {
  const holdCall = useOperation('holdCall');
  const form = useForm({ initialValues: { reason: '' } });

  return (
    <FormDialog
      title="Put on hold"
      submitLabel="Put on hold"
      form={form}
      onSubmit={({ reason }) =>
        holdCall.send(
          { jobId: job.id, reason },
          { baseVersion: job.version, successMessage: 'Call put on hold' },
        )
      }
      onClose={onClose}
    >
      <Textarea
        label="Reason"
        description="The technician is notified, and any running timer stops."
        required
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
