import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { JobSummary, LaborEntry } from '../../../../../../src/api/schema';
import { formatMinutes } from '../../../../../../src/domain/formatMinutes';
import { getLaborMinutes } from '../../../../../../src/domain/labor';
import { DateTimeInput, FormDialog, TechnicianPicker } from '../../../../components';
import { useNewId, useOperation } from '../../../../hooks';

interface LaborValues {
  userId: string | null;
  startAt: string | null;
  endAt: string | null;
}

interface Props {
  job: JobSummary;
  /** Omit it to add an entry. */
  entry?: LaborEntry;
  onClose(): void;
}

export function LaborDialog({ job, entry, onClose }: Props): ReactNode {
  const newId = useNewId();
  const saveLaborEntry = useOperation('saveLaborEntry');
  const form = useForm<LaborValues>({
    initialValues: entry ?? { userId: job.assigneeId, startAt: null, endAt: null },
  });
  const { startAt, endAt } = form.values;
  const minutes = startAt && endAt ? getLaborMinutes(startAt, endAt) : 0;

  function submitEntry(values: LaborValues): Promise<unknown> {
    return saveLaborEntry.send(
      {
        id: entry?.id ?? newId,
        jobId: job.id,
        userId: values.userId!,
        startAt: values.startAt!,
        endAt: values.endAt!,
      },
      { baseVersion: job.version, successMessage: 'Labor saved' },
    );
  }

  return (
    <FormDialog
      title={entry ? 'Correct labor' : 'Add labor'}
      submitLabel="Save labor"
      form={form}
      onSubmit={submitEntry}
      onClose={onClose}
    >
      <TechnicianPicker label="Technician" required {...form.getInputProps('userId')} />
      <DateTimeInput label="Start" required data-autofocus {...form.getInputProps('startAt')} />
      <DateTimeInput
        label="End"
        required
        description={minutes > 0 && `Counts as ${formatMinutes(minutes)}`}
        {...form.getInputProps('endAt')}
      />
    </FormDialog>
  );
}
