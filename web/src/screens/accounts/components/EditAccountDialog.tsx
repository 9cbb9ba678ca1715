import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { Account, NewUser } from '../../../../../src/api/schema';
import { FormDialog, getEditedValues } from '../../../components';
import { showSuccessToast } from '../../../utils/toasts';
import { useAccountUpdate } from '../useAccountUpdate';
import { AccountFields } from './AccountFields';

interface Props {
  account: Account;
  onClose(): void;
}

export function EditAccountDialog({ account, onClose }: Props): ReactNode {
  const updateAccount = useAccountUpdate(account.id);
  const form = useForm<NewUser>({
    initialValues: { name: account.name, email: account.email ?? '', role: account.role },
  });

  async function submitAccount(): Promise<void> {
    await updateAccount.mutateAsync(getEditedValues(form));
    showSuccessToast('Account saved');
  }

  return (
    <FormDialog
      title="Edit account"
      submitLabel="Save account"
      form={form}
      onSubmit={submitAccount}
      onClose={onClose}
    >
      <AccountFields form={form} />
    </FormDialog>
  );
}
