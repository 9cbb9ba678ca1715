import { List } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useUsers } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';
import { showSuccessToast } from '../../../utils/toasts';
import { useAccountUpdate } from '../useAccountUpdate';
import { LastSyncAlert } from './LastSyncAlert';

interface Props {
  account: Account;
  onDisabled(account: Account): void;
  onClose(): void;
}

export function DisableAccountDialog({ account, onDisabled, onClose }: Props): ReactNode {
  const updateAccount = useAccountUpdate(account.id);
  // A phone's sync does not refresh open pages, so the row that opened this dialog can be stale.
  const latest = useUsers().users.find(user => user.id === account.id) ?? account;

  async function disableAccount(): Promise<void> {
    onDisabled(await updateAccount.mutateAsync({ active: false }));
    showSuccessToast('Account disabled');
  }

  return (
    <ConfirmationDialog
      title={`Disable ${account.name}?`}
      submitLabel="Disable account"
      isDestructive
      onSubmit={disableAccount}
      onClose={onClose}
    >
      <LastSyncAlert
        lastSyncedAt={latest.lastSyncedAt}
        consequence="Work saved on the phone since then can’t be sent until you enable the account again."
      />
      <List size="sm" spacing={4}>
        <List.Item>They are signed out everywhere, at once.</List.Item>
        {latest.hasRunningTimer && <List.Item>Their running timer stops.</List.Item>}
        {latest.openJobCount > 0 && (
          <List.Item>
            You can reassign their {formatCount(latest.openJobCount, 'open job')} next.
          </List.Item>
        )}
      </List>
    </ConfirmationDialog>
  );
}
