import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Account } from '../../../../../src/api/schema';
import type { AccountDialog } from '../useAccountDialog';

interface Props {
  account: Account;
  onOpenDialog(dialog: AccountDialog): void;
}

export function DeletionRequestActions({ account, onOpenDialog }: Props): ReactNode {
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <Button
        size="xs"
        variant="default"
        onClick={() => onOpenDialog({ kind: 'dismissRequest', account })}
      >
        Dismiss
      </Button>
      <Button
        size="xs"
        variant="light"
        color="red"
        onClick={() => onOpenDialog({ kind: 'delete', account })}
      >
        Delete data
      </Button>
    </Group>
  );
}
