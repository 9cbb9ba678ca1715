import { Box, Button, Group } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import {
  FormDialog,
  MachinePicker,
  NavigationGuard,
  TechnicianPicker,
} from '../../../../components';
import { useNewId, useOperation } from '../../../../hooks';
import { showSuccessToast } from '../../../../utils/toasts';
import { MachineDialog } from '../../../equipment/components/MachineDialog';
import { BLANK_CALL, type CallValues } from '../../callValues';
import { useOwnerAsCustomer } from '../../useOwnerAsCustomer';
import { CallFields } from './CallFields';
import { OpenCallsAlert } from './OpenCallsAlert';

interface Props {
  initialValues?: Partial<CallValues>;
  onClose(): void;
}

export function NewCallDialog({ initialValues, onClose }: Props): ReactNode {
  const id = useNewId();
  const createCall = useOperation('createCall');
  const form = useForm<CallValues>({ initialValues: { ...BLANK_CALL, ...initialValues } });
  const [machineSearch, setMachineSearch] = useState('');
  const [isCreatingMachine, setIsCreatingMachine] = useState(false);
  const isFollowUp = form.values.sourcePmJobId !== null;
  useOwnerAsCustomer(form);

  async function submitCall(values: CallValues): Promise<void> {
    const { calls } = await createCall.send({ ...values, id, machineId: values.machineId! });
    showSuccessToast(`Call ${calls[0].number} created`);
  }

  function renderMachineInput(input: ReactNode): ReactNode {
    return (
      <Group gap="xs" wrap="nowrap">
        <Box flex={1}>{input}</Box>
        {!form.values.machineId && (
          <Button variant="default" onClick={() => setIsCreatingMachine(true)}>
            Create machine
          </Button>
        )}
      </Group>
    );
  }

  if (isCreatingMachine) {
    return (
      <>
        <MachineDialog
          initialUnitNumber={machineSearch}
          onCreated={machineId => form.setFieldValue('machineId', machineId)}
          onClose={() => setIsCreatingMachine(false)}
        />
        {form.isDirty() && <NavigationGuard message="Discard your changes?" />}
      </>
    );
  }

  return (
    <FormDialog
      title="New call"
      size="xl"
      submitLabel="Save call"
      form={form}
      onSubmit={submitCall}
      onClose={onClose}
    >
      <MachinePicker
        label="Machine"
        required
        data-autofocus
        readOnly={isFollowUp}
        inputContainer={renderMachineInput}
        onInput={event => setMachineSearch(event.currentTarget.value)}
        {...form.getInputProps('machineId')}
      />
      {form.values.machineId && <OpenCallsAlert machineId={form.values.machineId} newCallId={id} />}
      <CallFields form={form}>
        <TechnicianPicker
          label="Technician"
          placeholder="Assign later"
          {...form.getInputProps('assigneeId')}
        />
      </CallFields>
    </FormDialog>
  );
}
