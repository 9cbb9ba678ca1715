import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import type { Customer } from '../../../api/schema';
import { FormSection, FormTextField, SuggestionList } from '../../../components/ui';
import { findCustomerByName, searchCustomers } from '../../../domain/customers';
import { isUnitNumberTaken, suggestCustomerUnitNumber } from '../../../domain/machines';
import { useCustomers, useMachines } from '../../../hooks';
import type { MachineValues } from '../machineForm';

const LIMITS = fieldLimits.CreateMachinePayload;

interface Props {
  form: UseFormReturn<MachineValues>;
  /** Undefined for a new machine. */
  machineId: string | undefined;
}

export function IdentityFields({ form, machineId }: Props): ReactElement {
  const { control, getValues, setValue } = form;
  const [ownerName, ownerCustomerId] = useWatch({
    control,
    name: ['ownerName', 'ownerCustomerId'],
  });
  const machines = useMachines();
  const customers = useCustomers();

  function validateUnitNumber(text: string): string | undefined {
    return isUnitNumberTaken(machines, text, machineId)
      ? `Another machine already has unit number ${text.trim()}.`
      : undefined;
  }

  function linkOwner(customer: Customer | undefined): void {
    setValue('ownerCustomerId', customer?.id ?? null);
    if (customer && getValues('unitNumber').trim() === '') {
      setValue('unitNumber', suggestCustomerUnitNumber(machines), { shouldValidate: true });
    }
  }

  function selectOwner(customer: Customer): void {
    linkOwner(customer);
    setValue('ownerName', customer.name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSection>
      <FormTextField
        control={control}
        name="unitNumber"
        label="Unit number"
        limits={LIMITS.unitNumber}
        requiredMessage="Enter a unit number, or choose an owner to get one."
        validate={validateUnitNumber}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label="Owner (optional)"
        placeholder="Customer’s name"
        hint="Leave it empty for the shop’s own machine."
        validate={validateOwner}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={text => linkOwner(findCustomerByName(customers, text))}
      />
      {ownerCustomerId === null && ownerName.trim() !== '' && (
        <SuggestionList
          items={searchCustomers(customers, ownerName)}
          describeItem={customer => ({ label: customer.name })}
          onSelect={selectOwner}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="For example, 45 ft boom lift"
        limits={LIMITS.description}
      />
    </FormSection>
  );
}

function validateOwner(ownerName: string, { ownerCustomerId }: MachineValues): string | undefined {
  const isUnknown = ownerName.trim() !== '' && ownerCustomerId === null;
  return isUnknown
    ? 'Choose an existing customer. New ones are added in the office app.'
    : undefined;
}
