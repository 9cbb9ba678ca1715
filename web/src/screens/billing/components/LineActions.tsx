import { ActionIcon, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import type { InvoiceLine } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { LineDialog } from './LineDialog';

export const LINE_ACTIONS_WIDTH = 88;

interface Props {
  invoiceId: string;
  line: InvoiceLine;
}

export function LineActions({ invoiceId, line }: Props): ReactNode {
  const removeLine = useOperation('removeInvoiceLine');
  const [isEditing, editDialog] = useDisclosure();
  const [isRemoving, removeDialog] = useDisclosure();

  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <ActionIcon
        variant="subtle"
        aria-label={`Edit ${line.description}`}
        onClick={editDialog.open}
      >
        <Pencil size={16} />
      </ActionIcon>
      <ActionIcon
        variant="subtle"
        color="red"
        aria-label={`Remove ${line.description}`}
        onClick={removeDialog.open}
      >
        <Trash2 size={16} />
      </ActionIcon>
      {isEditing && <LineDialog invoiceId={invoiceId} line={line} onClose={editDialog.close} />}
      {isRemoving && (
        <ConfirmationDialog
          title="Remove this line?"
          submitLabel="Remove line"
          isDestructive
          onSubmit={() => removeLine.send({ invoiceId, lineId: line.id })}
          onClose={removeDialog.close}
        >
          <Text>The customer will not be charged for “{line.description}”.</Text>
        </ConfirmationDialog>
      )}
    </Group>
  );
}
