import { useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ScanButton } from '../../../components/scanner/ScanButton';
import { FormTextField } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../domain/errorMessages';
import { lookUpMachines } from '../../../domain/machineSearch';
import { useCustomer, useMachines } from '../../../hooks';
import type { CallValues } from '../callForm';
import { MachineMatch } from './MachineMatch';
import { MachineSuggestions } from './MachineSuggestions';

interface Props {
  form: UseFormReturn<CallValues>;
  /** The customer of a machine that has no owner. */
  defaultCustomerName?: string;
}

export function MachineLookupField({ form, defaultCustomerName = '' }: Props): ReactElement {
  const { control, getFieldState, setValue, trigger } = form;
  const machines = useMachines();
  const query = useWatch({ control, name: 'machineQuery' });
  const matches = lookUpMachines(machines, query);
  const machine = matches.length === 1 ? matches[0] : undefined;
  const owner = useCustomer(machine?.ownerCustomerId ?? null);

  // The customer follows the machine's owner until the user enters one.
  useEffect(() => {
    if (!getFieldState('customerName').isDirty) {
      form.resetField('customerName', { defaultValue: owner?.name ?? defaultCustomerName });
      setValue('customerId', owner?.id ?? null);
      setValue('customerSiteId', null);
    }
  }, [form, getFieldState, setValue, owner?.id, owner?.name, defaultCustomerName]);

  // A machine can start to match without any typing, after it is created or synced.
  useEffect(() => {
    if (machine) {
      trigger('machineQuery');
    }
  }, [machine, trigger]);

  function setQuery(text: string): void {
    setValue('machineQuery', text, { shouldDirty: true });
  }

  function validateQuery(text: string): string | undefined {
    const candidates = lookUpMachines(machines, text);
    if (candidates.length !== 1) {
      return 'Choose a machine from the registry.';
    }
    return candidates[0].status === 'retired' ? getErrorCodeMessage('machine_retired') : undefined;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="machineQuery"
        label="Unit number or serial"
        requiredMessage="Enter or scan the unit number or serial."
        validate={validateQuery}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<ScanButton label="Scan label" onScan={setQuery} />}
      />
      {machine && <MachineMatch machine={machine} />}
      {!machine && query.trim() !== '' && (
        <MachineSuggestions
          query={query.trim()}
          onSelect={({ unitNumber }) => setQuery(unitNumber)}
        />
      )}
    </>
  );
}
