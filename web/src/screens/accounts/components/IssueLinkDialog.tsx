import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Account, PasswordLink } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useApiMutation, useCompany } from '../../../hooks';

interface Props {
  account: Account;
  onIssued(account: Account, link: PasswordLink): void;
  onClose(): void;
}

export function IssueLinkDialog({ account, onIssued, onClose }: Props): ReactNode {
  const { isMailConfigured } = useCompany();
  const issueLink = useApiMutation(client =>
    client.post<PasswordLink>(`/users/${account.id}/password-link`),
  );

  return (
    <ConfirmationDialog
      title={
        account.hasPassword ? `Reset ${account.name}’s password?` : `Invite ${account.name} again?`
      }
      submitLabel={isMailConfigured ? 'Send link' : 'Create link'}
      onSubmit={async () => onIssued(account, (await issueLink.mutateAsync()).data)}
      onClose={onClose}
    >
      <Text>
        They get a link to choose a password, and any earlier link stops working.
        {account.hasPassword && ' Their current password works until they use the link.'}
      </Text>
    </ConfirmationDialog>
  );
}
