import { PasswordInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { Account, NewUser, PasswordLink } from '../../../../../src/api/schema';
import { FormDialog } from '../../../components';
import { useApiMutation } from '../../../hooks';
import { showSuccessToast } from '../../../utils/toasts';
import { validatePassword } from '../passwordRules';
import { AccountFields } from './AccountFields';

interface Props {
  onInvited(account: Account, link: PasswordLink): void;
  onClose(): void;
}

export function NewAccountDialog({ onInvited, onClose }: Props): ReactNode {
  const createAccount = useApiMutation((client, newUser: NewUser) =>
    client.post<Account>('/users', newUser),
  );
  const form = useForm<NewUser>({
    initialValues: { name: '', email: '', role: 'technician', password: '' },
    validate: { password: password => (password ? validatePassword(password) : null) },
  });

  async function submitAccount(values: NewUser): Promise<void> {
    const { data: account } = await createAccount.mutateAsync({
      ...values,
      password: values.password || undefined,
    });
    if (account.invitation) {
      onInvited(account, account.invitation);
    } else {
      showSuccessToast('Account created');
    }
  }

  return (
    <FormDialog
      title="New account"
      submitLabel="Create account"
      form={form}
      onSubmit={submitAccount}
      onClose={onClose}
    >
      <AccountFields form={form} />
      <PasswordInput
        label="Password"
        description="Leave it blank to invite them with a link to choose their own."
        autoComplete="new-password"
        {...form.getInputProps('password')}
      />
    </FormDialog>
  );
}
