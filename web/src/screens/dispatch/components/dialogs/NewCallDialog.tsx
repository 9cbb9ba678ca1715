import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormDialog, MachinePicker, TechnicianPicker } from '../../../../components';
import { useNewId, useOperation } from '../../../../hooks';
import { showSuccessToast } from '../../../../utils/toasts';
import { BLANK_CALL, type CallValues } from '../../callValues';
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

  async function submitCall(values: CallValues): Promise<void> {
    const { calls } = await createCall.send({ ...values, id, machineId: values.machineId! });
    showSuccessToast(`Call ${calls[0].number} created`);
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
        readOnly={form.values.sourcePmJobId !== null}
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
