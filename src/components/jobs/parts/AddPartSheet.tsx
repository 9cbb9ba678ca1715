import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../../api/fieldLimits';
import {
  FormNumberField,
  FormSegmentedField,
  FormSheet,
  FormSwitchField,
  FormTextField,
} from '../../ui';
import { parseDecimal } from '../../../domain/numbers';
import { PART_UNITS } from '../../../domain/parts';
import { useSaveOperation } from '../../../hooks';
import { EMPTY_PART_VALUES, type PartValues } from './partForm';
import { PartLookupField } from './PartLookupField';

const UNIT_OPTIONS = PART_UNITS.map(unit => ({ value: unit, label: unit }));

interface Props {
  jobId: string;
}

export function AddPartSheet({ jobId }: Props): ReactElement {
  const form = useForm<PartValues>({ defaultValues: EMPTY_PART_VALUES });
  const { control } = form;
  const [catalogPartId, unit] = useWatch({ control, name: ['catalogPartId', 'unit'] });
  const saveOperation = useSaveOperation();

  function savePart(values: PartValues): Promise<void> {
    return saveOperation('addPart', {
      ...values,
      id: generateUuid(),
      jobId,
      name: values.name.trim(),
      partNumber: values.partNumber.trim(),
      quantity: parseDecimal(values.quantity)!,
    });
  }

  return (
    <FormSheet
      form={form}
      title="Add part"
      submitLabel="Save part"
      successMessage="Part added"
      onSubmit={savePart}
    >
      <PartLookupField form={form} />
      <FormNumberField
        control={control}
        name="quantity"
        label={catalogPartId ? `Quantity (${unit})` : 'Quantity'}
        limits={fieldLimits.AddPartPayload.quantity}
        requiredMessage="Enter the quantity."
        selectTextOnFocus
      />
      {!catalogPartId && (
        <>
          <FormSegmentedField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
          <FormTextField
            control={control}
            name="partNumber"
            label="Part number (optional)"
            limits={fieldLimits.AddPartPayload.partNumber}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormSwitchField control={control} name="isFluid" label="This is a fluid" />
        </>
      )}
    </FormSheet>
  );
}
