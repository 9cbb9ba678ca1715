import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../api/fieldLimits';
import { getMeterWarning } from '../../domain/meters';
import { formatHours, parseDecimal } from '../../domain/numbers';
import { useLatestReading, useSaveOperation, useServerClock } from '../../hooks';
import { formatDateTime } from '../../utils/formatTime';
import { FormNumberField, FormSheet, useDialogs } from '../ui';

interface Props {
  machineId: string;
  sourceJobId?: string;
}

interface ReadingValues {
  hours: string;
}

export function MeterReadingSheet({ machineId, sourceJobId }: Props): ReactElement {
  const form = useForm<ReadingValues>({ defaultValues: { hours: '' } });
  const latestReading = useLatestReading(machineId);
  const clock = useServerClock();
  const saveOperation = useSaveOperation();
  const { confirmAction } = useDialogs();

  async function confirmReading(values: ReadingValues): Promise<boolean> {
    const hours = parseDecimal(values.hours)!;
    const warning = getMeterWarning(hours, latestReading, clock.getTime());
    if (warning === null) {
      return true;
    }
    return confirmAction({
      title: `Save ${formatHours(hours)}?`,
      message: warning,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change reading',
    });
  }

  function saveReading(values: ReadingValues): Promise<void> {
    const hours = parseDecimal(values.hours)!;
    return saveOperation('recordReading', { id: generateUuid(), machineId, hours, sourceJobId });
  }

  return (
    <FormSheet
      form={form}
      title="Meter reading"
      submitLabel="Save reading"
      successMessage="Reading saved"
      confirmSubmit={confirmReading}
      onSubmit={saveReading}
    >
      <FormNumberField
        control={form.control}
        name="hours"
        label="Hours"
        hint={
          latestReading
            ? `Last reading ${formatHours(latestReading.hours)}, ${formatDateTime(latestReading.takenAt)}`
            : 'This is the machine’s first reading.'
        }
        limits={fieldLimits.RecordReadingPayload.hours}
        requiredMessage="Enter the hours on the meter."
        autoFocus
      />
    </FormSheet>
  );
}
