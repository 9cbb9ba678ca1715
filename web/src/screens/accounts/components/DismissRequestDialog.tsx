import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useApiMutation } from '../../../hooks';

interface Props {
  account: Account;
  onClose(): void;
}

export function DismissRequestDialog({ account, onClose }: Props): ReactNode {
  const dismissRequest = useApiMutation(client =>
    client.delete(`/users/${account.id}/deletion-request`),
  );

  return (
    <ConfirmationDialog
      title={`Dismiss ${account.name}’s request?`}
      submitLabel="Dismiss request"
      onSubmit={() => dismissRequest.mutateAsync()}
      onClose={onClose}
    >
      <Text>
        Do this if they have withdrawn it or sent it by mistake. Nothing is deleted, and they can
        ask again.
      </Text>
    </ConfirmationDialog>
  );
}
