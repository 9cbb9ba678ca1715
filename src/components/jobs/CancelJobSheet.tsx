import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/fieldLimits';
import type { Job } from '../../domain/jobs';
import { useSaveOperation } from '../../hooks';
import { AppText, FormSheet, FormTextField } from '../ui';

const TEXT_BY_JOB_TYPE = {
  call: {
    noun: 'call',
    successMessage: 'Call cancelled',
    explanation:
      'Any running timer stops and the technician is told. You can reopen the call later.',
  },
  pm: {
    noun: 'PM job',
    successMessage: 'PM job cancelled',
    explanation:
      'If this service is still due, a new job is created in 7 days. To stop it for good, archive the machine’s schedule.',
  },
};

interface Props {
  job: Job;
}

export function CancelJobSheet({ job }: Props): ReactElement {
  const form = useForm({ defaultValues: { reason: '' } });
  const saveOperation = useSaveOperation();
  const { noun, successMessage, explanation } = TEXT_BY_JOB_TYPE[job.type];

  return (
    <FormSheet
      form={form}
      title={`Cancel this ${noun}?`}
      submitLabel={`Cancel ${noun}`}
      submitVariant="destructive"
      successMessage={successMessage}
      onSubmit={({ reason }) =>
        saveOperation('cancelJob', { jobId: job.id, reason: reason.trim() })
      }
    >
      <AppText color="textSecondary">{explanation}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        limits={fieldLimits.CancelJobPayload.reason}
        multiline
      />
    </FormSheet>
  );
}
