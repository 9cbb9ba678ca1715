import { format, parseISO, subMonths } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import {
  DateRangeInputs,
  DialogButton,
  DownloadButton,
  Page,
  QueryView,
  RecordLink,
  Section,
} from '../../components';
import { useApiQuery, useCompany, useDateParam } from '../../hooks';
import { AgingSummary } from './components/AgingSummary';
import { AmountSummary } from './components/AmountSummary';
import { LedgerTable } from './components/LedgerTable';
import { PaymentDialog } from './components/PaymentDialog';

const DEFAULT_MONTH_COUNT = 3;

export function StatementScreen(): ReactNode {
  const { id } = useParams();
  const to = useDateParam('to', useCompany().companyDate);
  const [defaultFromDate] = useState(
    format(subMonths(parseISO(to.date), DEFAULT_MONTH_COUNT), 'yyyy-MM-01'),
  );
  const from = useDateParam('from', defaultFromDate);
  const period = { from: from.date, to: to.date };
  const isPeriodValid = from.date <= to.date;
  const { data: customer } = useApiQuery('/customers/{id}', { id });
  const statementQuery = useApiQuery('/customers/{id}/statement', {
    id,
    query: period,
    enabled: isPeriodValid,
  });

  return (
    <Page
      title="Statement"
      subtitle={customer && <RecordLink to={`/customers/${id}`}>{customer.name}</RecordLink>}
      parent={{ label: 'Receivables', path: '/receivables' }}
      actions={
        <>
          <DownloadButton
            request={{ url: `/customers/${id}/statement/pdf`, params: period }}
            fileName={`statement-${to.date}.pdf`}
            disabled={!statementQuery.data}
          >
            Statement PDF
          </DownloadButton>
          <DialogButton label="Record payment" variant="filled" disabled={!customer}>
            {onClose => <PaymentDialog customerId={id} onClose={onClose} />}
          </DialogButton>
        </>
      }
    >
      <DateRangeInputs from={from} to={to} />
      {isPeriodValid && (
        <QueryView query={statementQuery}>
          {statement => (
            <>
              <Section title="Balance">
                <AmountSummary
                  amounts={[
                    { label: 'Opening', cents: statement.openingBalanceCents },
                    { label: 'Closing', cents: statement.closingBalanceCents },
                  ]}
                />
              </Section>
              <LedgerTable title="Transactions" entries={statement.entries} hasInvoiceLinks />
              <AgingSummary asOfDate={statement.toDate} amounts={statement.aging} />
            </>
          )}
        </QueryView>
      )}
    </Page>
  );
}
