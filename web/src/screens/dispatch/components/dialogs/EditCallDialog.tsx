import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { ServiceCall } from '../../../../../../src/api/schema';
import { FormDialog, getEditedValues } from '../../../../components';
import { useOperation } from '../../../../hooks';
import type { CallValues } from '../../callValues';
import { CallFields } from './CallFields';

interface Props {
  call: ServiceCall;
  onClose(): void;
}

export function EditCallDialog({ call, onClose }: Props): ReactNode {
  const updateCall = useOperation('updateCall');
  const form = useForm<CallValues>({ initialValues: call });

  async function submitChanges(): Promise<void> {
    const changes = getEditedValues(form);
    if (Object.keys(changes).length > 0) {
      await updateCall.send({ ...changes, jobId: call.id }, { successMessage: 'Call saved' });
    }
  }

  return (
    <FormDialog
      title={`Edit call ${call.number}`}
      size="xl"
      submitLabel="Save call"
      form={form}
      onSubmit={submitChanges}
      onClose={onClose}
    >
      <CallFields form={form} />
    </FormDialog>
  );
}
