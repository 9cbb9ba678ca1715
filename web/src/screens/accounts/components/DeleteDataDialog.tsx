import { List } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useApiMutation, useCompany } from '../../../hooks';
import { showSuccessToast } from '../../../utils/toasts';
import { LastSyncAlert } from './LastSyncAlert';

interface Props {
  account: Account;
  onDeleted(account: Account): void;
  onClose(): void;
}

export function DeleteDataDialog({ account, onDeleted, onClose }: Props): ReactNode {
  const { isMailConfigured } = useCompany();
  const deleteData = useApiMutation(client => client.delete(`/users/${account.id}/personal-data`));

  async function submitDeletion(): Promise<void> {
    await deleteData.mutateAsync();
    showSuccessToast('Personal data deleted');
    onDeleted(account);
  }

  return (
    <ConfirmationDialog
      title={`Delete ${account.name}’s data?`}
      submitLabel="Delete permanently"
      isDestructive
      onSubmit={submitDeletion}
      onClose={onClose}
    >
      <LastSyncAlert
        lastSyncedAt={account.lastSyncedAt}
        consequence="Work saved on the phone since then can never be sent."
      />
      <List size="sm" spacing={4}>
        <List.Item>
          Their name, email, password and sign-ins are erased. <b>This can’t be undone.</b>
        </List.Item>
        <List.Item>Service and billing records stay, and show “Deleted user”.</List.Item>
        <List.Item>
          {isMailConfigured
            ? 'They get a confirmation by email.'
            : 'This server is not set up to send email, so tell them yourself.'}
        </List.Item>
      </List>
    </ConfirmationDialog>
  );
}
