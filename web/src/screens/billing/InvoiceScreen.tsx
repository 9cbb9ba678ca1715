import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { Page, QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { DraftActions } from './components/DraftActions';
import { InvoiceActions } from './components/InvoiceActions';
import { InvoiceAlerts } from './components/InvoiceAlerts';
import { InvoiceDetails } from './components/InvoiceDetails';
import { InvoiceLineTable } from './components/InvoiceLineTable';
import { InvoiceStatusBadge } from './components/InvoiceStatusBadge';
import { LedgerTable } from './components/LedgerTable';
import { formatInvoiceTitle } from './labels';

export function InvoiceScreen(): ReactNode {
  const { id } = useParams();
  const invoiceQuery = useApiQuery('/invoices/{id}', { id });

  return (
    <QueryView query={invoiceQuery}>
      {invoice => (
        <Page
          title={formatInvoiceTitle(invoice)}
          parent={{ label: 'Invoices', path: '/invoices' }}
          badges={invoice.status !== 'draft' && <InvoiceStatusBadge status={invoice.status} />}
          actions={
            invoice.status === 'draft' ? (
              <DraftActions draft={invoice} />
            ) : (
              <InvoiceActions invoice={invoice} />
            )
          }
        >
          <InvoiceAlerts invoice={invoice} />
          <InvoiceDetails invoice={invoice} />
          <InvoiceLineTable invoice={invoice} />
          {invoice.status !== 'draft' && <LedgerTable title="History" entries={invoice.entries} />}
        </Page>
      )}
    </QueryView>
  );
}
