import { Radio, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import type { NewUser, Role } from '../../../../../src/api/schema';
import { ROLE_LABELS } from '../../../../../src/domain/labels';

const ROLES: { role: Role; description: string }[] = [
  { role: 'technician', description: 'Works their own calls and PMs in the phone app.' },
  {
    role: 'dispatcher',
    description: 'Dispatches work and manages equipment, customers and billing.',
  },
  { role: 'admin', description: 'A dispatcher who also manages accounts and company settings.' },
];

interface Props {
  form: UseFormReturnType<NewUser>;
}

export function AccountFields({ form }: Props): ReactNode {
  return (
    <>
      <TextInput
        label="Name"
        required
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label="Email"
        type="email"
        required
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      <Radio.Group label="Role" {...form.getInputProps('role')}>
        <Stack gap="xs" mt={6}>
          {ROLES.map(({ role, description }) => (
            <Radio key={role} value={role} label={ROLE_LABELS[role]} description={description} />
          ))}
        </Stack>
      </Radio.Group>
    </>
  );
}
