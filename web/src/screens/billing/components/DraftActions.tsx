import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { Invoice } from '../../../../../src/api/schema';
import { ConfirmationDialog, DialogButton, DownloadButton } from '../../../components';
import { useFormatters, useOperation } from '../../../hooks';

interface Props {
  draft: Invoice;
}

export function DraftActions({ draft }: Props): ReactNode {
  const navigate = useNavigate();
  const { formatMoney } = useFormatters();
  const deleteDraft = useOperation('deleteInvoiceDraft');
  const issueInvoice = useOperation('issueInvoice');
  const isPriced =
    draft.lines.length > 0 && draft.lines.every(line => line.unitPriceCents !== null);

  async function submitDeletion(): Promise<void> {
    await deleteDraft.send({ invoiceId: draft.id }, { successMessage: 'Draft deleted' });
    navigate('/billing', { replace: true });
  }

  async function submitIssue(): Promise<void> {
    await issueInvoice.send(
      { invoiceId: draft.id, expectedTotalCents: draft.totalCents },
      { successMessage: 'Invoice issued' },
    );
  }

  return (
    <>
      <DialogButton label="Delete draft">
        {onClose => (
          <ConfirmationDialog
            title="Delete this draft?"
            submitLabel="Delete draft"
            isDestructive
            onSubmit={submitDeletion}
            onClose={onClose}
          >
            <Text>
              {draft.jobTitle} goes back to Ready to bill, and your edits to the lines are lost.
            </Text>
          </ConfirmationDialog>
        )}
      </DialogButton>
      <DownloadButton request={{ url: `/invoices/${draft.id}/pdf` }} fileName="draft-invoice.pdf">
        Preview PDF
      </DownloadButton>
      <DialogButton label="Issue invoice" variant="filled" disabled={!isPriced}>
        {onClose => (
          <ConfirmationDialog
            title="Issue this invoice?"
            submitLabel="Issue invoice"
            onSubmit={submitIssue}
            onClose={onClose}
          >
            <Text>
              {draft.customerName} will owe <b>{formatMoney(draft.totalCents)}</b>. The invoice gets
              its number and today’s date, and can no longer be edited.
            </Text>
          </ConfirmationDialog>
        )}
      </DialogButton>
    </>
  );
}
