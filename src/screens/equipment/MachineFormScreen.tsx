import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { FormScreen } from '../../components/ui';
import { useCustomer, useMachines, useSaveOperation } from '../../hooks';
import { getChangedFields } from '../../utils/getChangedFields';
import type { ScreenProps } from '../ScreenProps';
import { IdentityFields } from './components/IdentityFields';
import { NameplateFields } from './components/NameplateFields';
import {
  EMPTY_MACHINE_VALUES,
  getMachineDetails,
  getMachineValues,
  type MachineValues,
} from './machineForm';

export function MachineFormScreen({ route }: ScreenProps<'MachineForm'>): ReactElement {
  const { machineId, unitNumber = '' } = route.params;
  const machine = useMachines().find(({ id }) => id === machineId);
  const owner = useCustomer(machine?.ownerCustomerId ?? null);
  const saveOperation = useSaveOperation();
  const [initialValues] = useState(() =>
    machine ? getMachineValues(machine, owner) : { ...EMPTY_MACHINE_VALUES, unitNumber },
  );
  const form = useForm<MachineValues>({ defaultValues: initialValues });

  async function saveMachine(values: MachineValues): Promise<void> {
    const details = getMachineDetails(values);
    // An edit omits unchanged fields, so that it does not overwrite someone else's edit of them.
    const changedDetails = getChangedFields(getMachineDetails(initialValues), details);
    if (!machineId) {
      await saveOperation('createMachine', { ...details, id: generateUuid() });
    } else if (Object.keys(changedDetails).length > 0) {
      await saveOperation('updateMachine', { ...changedDetails, machineId });
    }
  }

  const retireAction = {
    label: 'Retire machine',
    title: `Retire ${initialValues.unitNumber}?`,
    message:
      'It gets no new calls or PM jobs. Its history stays, and you can return it to the fleet later.',
    confirmLabel: 'Retire',
    successMessage: 'Machine retired',
    action: () => saveOperation('updateMachine', { machineId: machineId!, status: 'retired' }),
  };

  return (
    <FormScreen
      form={form}
      title={machineId ? 'Edit Machine' : 'New Machine'}
      submitLabel="Save machine"
      successMessage="Machine saved"
      onSubmit={saveMachine}
      archiveAction={machine && machine.status !== 'retired' ? retireAction : undefined}
    >
      <IdentityFields form={form} machineId={machineId} />
      <NameplateFields form={form} />
    </FormScreen>
  );
}
