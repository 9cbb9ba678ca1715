import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Invoice } from '../../../../../src/api/schema';
import { DialogButton, DownloadButton } from '../../../components';
import { useOperation } from '../../../hooks';
import { CreditNoteDialog } from './CreditNoteDialog';
import { EmailDialog } from './EmailDialog';
import { PaymentDialog } from './PaymentDialog';
import { VoidDialog } from './VoidDialog';

interface Props {
  invoice: Invoice;
}

export function InvoiceActions({ invoice }: Props): ReactNode {
  const voidInvoice = useOperation('voidInvoice');
  const downloadButton = (
    <DownloadButton
      request={{ url: `/invoices/${invoice.id}/pdf` }}
      fileName={`invoice-${invoice.number}.pdf`}
    >
      PDF
    </DownloadButton>
  );
  if (invoice.status === 'void') {
    return downloadButton;
  }

  return (
    <>
      <DialogButton label="Void">
        {onClose => (
          <VoidDialog
            documentName="invoice"
            consequence={`${invoice.jobTitle} goes back to Ready to bill. Anything already paid becomes credit for the customer.`}
            onVoid={reason =>
              voidInvoice.send(
                { invoiceId: invoice.id, reason },
                { successMessage: 'Invoice voided' },
              )
            }
            onClose={onClose}
          />
        )}
      </DialogButton>
      <DialogButton label="Credit note" disabled={invoice.creditableCents === 0}>
        {onClose => <CreditNoteDialog invoice={invoice} onClose={onClose} />}
      </DialogButton>
      {downloadButton}
      <DialogButton label="Email" leftSection={<Mail size={16} />}>
        {onClose => <EmailDialog invoice={invoice} onClose={onClose} />}
      </DialogButton>
      {invoice.balanceCents > 0 && (
        <DialogButton label="Record payment" variant="filled">
          {onClose => (
            <PaymentDialog customerId={invoice.customerId} invoice={invoice} onClose={onClose} />
          )}
        </DialogButton>
      )}
    </>
  );
}
