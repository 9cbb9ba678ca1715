import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { ScanButton } from '../../../components/scanner/ScanButton';
import { FormSection, FormTextField } from '../../../components/ui';
import { parseDecimal } from '../../../domain/numbers';
import type { MachineValues } from '../machineForm';

const LIMITS = fieldLimits.CreateMachinePayload;

interface Props {
  form: UseFormReturn<MachineValues>;
}

/** The values that the manufacturer stamps on a machine. */
export function NameplateFields({ form }: Props): ReactElement {
  const { control, setValue } = form;
  return (
    <FormSection>
      <FormTextField
        control={control}
        name="make"
        label="Make"
        limits={LIMITS.make}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        limits={LIMITS.model}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="year"
        label="Year"
        inputMode="numeric"
        validate={validateYear}
      />
      <FormTextField
        control={control}
        name="serial"
        label="Serial"
        limits={LIMITS.serial}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <ScanButton
            label="Scan serial"
            onScan={code => setValue('serial', code, { shouldDirty: true })}
          />
        }
      />
    </FormSection>
  );
}

function validateYear(text: string): string | undefined {
  const { minimum, maximum } = LIMITS.year;
  const year = parseDecimal(text) ?? NaN;
  const isValid =
    text.trim() === '' || (Number.isInteger(year) && year >= minimum && year <= maximum);
  return isValid ? undefined : `Enter a year from ${minimum} to ${maximum}.`;
}
