import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../api/fieldLimits';
import { formatHours, parseDecimal } from '../../domain/numbers';
import { useLatestReading, useSaveOperation } from '../../hooks';
import { formatDateTime } from '../../utils/formatTime';
import { FormNumberField, FormSheet } from '../ui';
import { useConfirmReading } from './useConfirmReading';

interface Props {
  machineId: string;
  sourceJobId?: string;
  /** Called before the sheet closes. */
  onSaved?: () => void;
  /** Rendered below the field. */
  children?: ReactNode;
}

interface ReadingValues {
  hours: string;
}

export function MeterReadingSheet({
  machineId,
  sourceJobId,
  onSaved,
  children,
}: Props): ReactElement {
  const form = useForm<ReadingValues>({ defaultValues: { hours: '' } });
  const latestReading = useLatestReading(machineId);
  const confirmReading = useConfirmReading(machineId);
  const saveOperation = useSaveOperation();

  async function saveReading(values: ReadingValues): Promise<void> {
    const hours = parseDecimal(values.hours)!;
    await saveOperation('recordReading', { id: generateUuid(), machineId, hours, sourceJobId });
    onSaved?.();
  }

  return (
    <FormSheet
      form={form}
      title="Meter reading"
      submitLabel="Save reading"
      successMessage="Reading saved"
      confirmSubmit={values => confirmReading(parseDecimal(values.hours)!)}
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
      {children}
    </FormSheet>
  );
}
