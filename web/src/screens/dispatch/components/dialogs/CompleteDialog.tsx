import { Checkbox, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import type { ServiceCall } from '../../../../../../src/api/schema';
import { FormDialog } from '../../../../components';
import { useOperation } from '../../../../hooks';

interface Props {
  call: ServiceCall;
  onClose(): void;
}

export function CompleteDialog({ call, onClose }: Props): ReactNode {
  const completeCall = useOperation('completeCall');
  const [openedCall] = useState(call);
  const form = useForm({
    initialValues: { findings: call.findings, isBackInService: call.isMachineDown },
  });
  // Findings that arrive while the dialog is open cause a conflict instead of being overwritten.
  const baseVersion = call.findings === openedCall.findings ? call.version : openedCall.version;

  return (
    <FormDialog
      title={`Complete call ${call.number}`}
      submitLabel="Complete call"
      form={form}
      onSubmit={values =>
        completeCall.send(
          { jobId: call.id, ...values },
          { baseVersion, successMessage: 'Call completed' },
        )
      }
      onClose={onClose}
    >
      <Textarea label="Findings" required data-autofocus {...form.getInputProps('findings')} />
      {call.isMachineDown && (
        <Checkbox
          label="The machine is back in service"
          {...form.getInputProps('isBackInService', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
