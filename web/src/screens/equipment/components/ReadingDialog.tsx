import { Alert, Checkbox } from '@mantine/core';
import { useForm } from '@mantine/form';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { MeterReading } from '../../../../../src/api/schema';
import { getMeterWarning } from '../../../../../src/domain/meters';
import { formatHours } from '../../../../../src/domain/numbers';
import { DecimalInput, FormDialog } from '../../../components';
import { useFormatters, useNewId, useOperation } from '../../../hooks';

interface ReadingValues {
  hours: number | null;
  isConfirmed: boolean;
}

interface Props {
  machineId: string;
  latestReading?: MeterReading;
  onClose(): void;
}

export function ReadingDialog({ machineId, latestReading, onClose }: Props): ReactNode {
  const id = useNewId();
  const { formatDate } = useFormatters();
  const recordReading = useOperation('recordReading');
  const getWarning = (hours: number | null): string | null =>
    hours === null ? null : getMeterWarning(hours, latestReading, Date.now());
  const form = useForm<ReadingValues>({
    initialValues: { hours: null, isConfirmed: false },
    validate: {
      isConfirmed: (isConfirmed, { hours }) =>
        getWarning(hours) && !isConfirmed ? 'Confirm the reading or correct it.' : null,
    },
  });
  form.watch('hours', () => form.setFieldValue('isConfirmed', false));
  // The first digits of any reading are lower than the last one, so the warning waits for a submit.
  const showsWarning = Boolean(form.errors.isConfirmed) || form.values.isConfirmed;

  return (
    <FormDialog
      title="Add reading"
      submitLabel="Save reading"
      form={form}
      onSubmit={({ hours }) =>
        recordReading.send({ id, machineId, hours: hours! }, { successMessage: 'Reading saved' })
      }
      onClose={onClose}
    >
      <DecimalInput
        label="Hours on the meter"
        description={
          latestReading &&
          `Last reading: ${formatHours(latestReading.hours)} on ${formatDate(latestReading.takenAt)}`
        }
        required
        data-autofocus
        max={fieldLimits.RecordReadingPayload.hours.maximum}
        {...form.getInputProps('hours')}
      />
      {showsWarning && (
        <Alert
          color="yellow"
          icon={<TriangleAlert size={18} />}
          title={getWarning(form.values.hours)}
        >
          <Checkbox
            label="This reading is correct"
            {...form.getInputProps('isConfirmed', { type: 'checkbox' })}
          />
        </Alert>
      )}
    </FormDialog>
  );
}
