import { Menu } from '@mantine/core';
import { type ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import { ActionMenu } from '../../../components';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import type { AccountAction, AccountDialog } from '../useAccountDialog';
import { useAccountUpdate } from '../useAccountUpdate';

interface Props {
  account: Account;
  onOpenDialog(dialog: AccountDialog): void;
}

export function AccountMenu({ account, onOpenDialog }: Props): ReactNode {
  const updateAccount = useAccountUpdate(account.id);

  function startAction(kind: AccountAction): void {
    onOpenDialog({ kind, account });
  }

  function enableAccount(): void {
    updateAccount
      .mutateAsync({ active: true })
      .then(() => showSuccessToast('Account enabled'), showErrorToast);
  }

  return (
    <ActionMenu label={`Actions for ${account.name}`}>
      <Menu.Item onClick={() => startAction('edit')}>Edit details and role</Menu.Item>
      {account.openJobCount > 0 && (
        <Menu.Item onClick={() => startAction('reassign')}>Reassign open work</Menu.Item>
      )}
      {account.active ? (
        <>
          <Menu.Item onClick={() => startAction('issueLink')}>
            {account.hasPassword ? 'Reset password' : 'Invite again'}
          </Menu.Item>
          <Menu.Divider />
          <Menu.Item color="red" onClick={() => startAction('disable')}>
            Disable account
          </Menu.Item>
        </>
      ) : (
        <>
          <Menu.Item onClick={enableAccount}>Enable account</Menu.Item>
          <Menu.Divider />
          <Menu.Item color="red" onClick={() => startAction('delete')}>
            Delete personal data
          </Menu.Item>
        </>
      )}
    </ActionMenu>
  );
}
