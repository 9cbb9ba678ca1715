import type { ReactNode } from 'react';
import { DateRangeInputs, Page } from '../../components';
import { useCompany, useDateParam, useFormatters } from '../../hooks';
import { ExportSection } from './components/ExportSection';
import {
  CREDIT_NOTE_EXPORT_COLUMNS,
  LINE_EXPORT_COLUMNS,
  PAYMENT_EXPORT_COLUMNS,
} from './exportColumns';

export function ExportScreen(): ReactNode {
  const { companyDate } = useCompany();
  const { formatInTimeZone } = useFormatters();
  const from = useDateParam('from', formatInTimeZone(companyDate, 'yyyy-MM-01'));
  const to = useDateParam('to', companyDate);
  const period = { from: from.date, to: to.date };

  return (
    <Page
      title="Accounting exports"
      subtitle="Anything voided is reversed on the day of the void, so the totals of a past period never change."
      parent={{ label: 'Receivables', path: '/receivables' }}
    >
      <DateRangeInputs from={from} to={to} />
      {from.date <= to.date && (
        <>
          <ExportSection
            title="Invoice lines"
            description="Every line of the invoices issued in the period, with tax as its own line."
            path="/invoice-lines"
            period={period}
            columns={LINE_EXPORT_COLUMNS}
          />
          <ExportSection
            title="Payments"
            description="Payments recorded in the period, with the invoices they paid."
            path="/payment-entries"
            period={period}
            columns={PAYMENT_EXPORT_COLUMNS}
          />
          <ExportSection
            title="Credit notes"
            description="Credit notes issued in the period, with their share of tax."
            path="/credit-note-entries"
            period={period}
            columns={CREDIT_NOTE_EXPORT_COLUMNS}
          />
        </>
      )}
    </Page>
  );
}
