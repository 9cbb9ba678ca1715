import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { ServiceCall } from '../../../../../../src/api/schema';
import { FormDialog } from '../../../../components';
import { useOperation } from '../../../../hooks';

interface Props {
  call: ServiceCall;
  onClose(): void;
}

export function DamageDialog({ call, onClose }: Props): ReactNode {
  const flagDamage = useOperation('flagDamage');
  const form = useForm({ initialValues: { note: call.damageNote } });

  return (
    <FormDialog
      title="Customer damage"
      submitLabel="Save damage note"
      form={form}
      onSubmit={({ note }) =>
        flagDamage.send(
          { jobId: call.id, note },
          { baseVersion: call.version, successMessage: 'Damage note saved' },
        )
      }
      onClose={onClose}
    >
      <Textarea label="What is damaged?" required data-autofocus {...form.getInputProps('note')} />
    </FormDialog>
  );
}
