import type { ReactNode } from 'react';
import { DialogButton } from '../../../components';
import { useOperation } from '../../../hooks';
import { VoidDialog } from './VoidDialog';

interface Props {
  creditNoteId: string;
}

export function VoidCreditNoteButton({ creditNoteId }: Props): ReactNode {
  const voidCreditNote = useOperation('voidCreditNote');

  return (
    <DialogButton label="Void" size="compact-sm">
      {onClose => (
        <VoidDialog
          documentName="credit note"
          consequence="The customer owes the credited amount again as of today."
          onVoid={reason =>
            voidCreditNote.send({ creditNoteId, reason }, { successMessage: 'Credit note voided' })
          }
          onClose={onClose}
        />
      )}
    </DialogButton>
  );
}
