import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../../api/fieldLimits';
import type { Machine } from '../../../api/schema';
import { useConfirmReading } from '../../../components/jobs';
import { FormNumberField, FormSheet } from '../../../components/ui';
import { parseDecimal } from '../../../domain/numbers';
import { useSaveOperation } from '../../../hooks';

const LIMITS = fieldLimits.ReplaceMeterPayload;

interface Props {
  machine: Machine;
}

export function ReplaceMeterSheet({ machine }: Props): ReactElement {
  const form = useForm({
    defaultValues: { oldHours: String(machine.lastMeterHours ?? ''), newHours: '0' },
  });
  const confirmReading = useConfirmReading(machine.id);
  const saveOperation = useSaveOperation();

  return (
    <FormSheet
      form={form}
      title="Replace meter"
      submitLabel="Save replacement"
      successMessage="Meter replaced"
      confirmSubmit={({ oldHours }) => confirmReading(parseDecimal(oldHours)!)}
      onSubmit={({ oldHours, newHours }) =>
        saveOperation('replaceMeter', {
          id: generateUuid(),
          machineId: machine.id,
          oldHours: parseDecimal(oldHours)!,
          newHours: parseDecimal(newHours)!,
        })
      }
    >
      <FormNumberField
        control={form.control}
        name="oldHours"
        label="Final hours on the old meter"
        limits={LIMITS.oldHours}
        requiredMessage="Enter the old meter’s hours."
        selectTextOnFocus
      />
      <FormNumberField
        control={form.control}
        name="newHours"
        label="Hours on the new meter"
        hint="Each PM schedule keeps its remaining hours."
        limits={LIMITS.newHours}
        requiredMessage="Enter the new meter’s hours."
        selectTextOnFocus
      />
    </FormSheet>
  );
}
