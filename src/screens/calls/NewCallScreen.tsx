import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { UNASSIGNED_OPTION, useTechnicianOptions } from '../../components/jobs';
import { FormScreen, FormSection, FormSelectField } from '../../components/ui';
import { lookUpMachines } from '../../domain/machineSearch';
import { useCompany, useMachines, useSaveOperation } from '../../hooks';
import type { ScreenProps } from '../ScreenProps';
import { EMPTY_CALL_VALUES, getCallDetails, type CallValues } from './callForm';
import { CallFields } from './components/CallFields';
import { MachineLookupField } from './components/MachineLookupField';

export function NewCallScreen({ route }: ScreenProps<'NewCall'>): ReactElement {
  const { machineId, sourcePmJobId, complaint = '' } = route.params ?? {};
  const company = useCompany();
  const machines = useMachines();
  const technicianOptions = useTechnicianOptions();
  const saveOperation = useSaveOperation();
  const machineQuery = machines.find(machine => machine.id === machineId)?.unitNumber ?? '';
  const form = useForm<CallValues>({
    defaultValues: { ...EMPTY_CALL_VALUES, machineQuery, complaint },
  });

  function createCall(values: CallValues): Promise<void> {
    const [machine] = lookUpMachines(machines, values.machineQuery);
    return saveOperation('createCall', {
      ...getCallDetails(values),
      id: generateUuid(),
      machineId: machine.id,
      assigneeId: values.assigneeId,
      sourcePmJobId: machine.id === machineId ? sourcePmJobId : undefined,
    });
  }

  return (
    <FormScreen
      form={form}
      title={sourcePmJobId ? 'Follow-up Call' : 'New Call'}
      submitLabel="Save call"
      successMessage="Call saved. Number pending"
      onSubmit={createCall}
    >
      <FormSection>
        <MachineLookupField
          form={form}
          defaultCustomerName={sourcePmJobId ? company?.name : undefined}
        />
      </FormSection>
      <CallFields
        form={form}
        assigneeField={
          <FormSelectField
            control={form.control}
            name="assigneeId"
            label="Technician"
            options={[UNASSIGNED_OPTION, ...technicianOptions]}
          />
        }
      />
    </FormScreen>
  );
}
