import type { ReactNode } from 'react';
import type { RevenueAmounts, RevenueEntry } from '../../../../src/api/schema';
import { CustomerPicker, type Column } from '../../components';
import { useFormatters } from '../../hooks';
import { formatCount } from '../../utils/formatters';
import { formatCreditNoteNumber } from '../billing/labels';
import { FigureCards } from './components/FigureCards';
import type { ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { TrendSection } from './components/TrendSection';
import { CUSTOMER_COLUMN } from './reportColumns';
import { useRecordFilter } from './useRecordFilter';

const AMOUNT_COLUMNS: ChartColumn<RevenueAmounts>[] = [
  { header: 'Invoices', format: 'number', getValue: amounts => amounts.invoiceCount },
  { header: 'Invoiced', format: 'money', getValue: amounts => amounts.invoicedCents },
  { header: 'Credited', format: 'money', getValue: amounts => amounts.creditedCents },
  { header: 'Revenue', format: 'money', color: 'blue', getValue: amounts => amounts.revenueCents },
];

const ENTRY_COLUMNS: Column<RevenueEntry>[] = [
  { header: 'Document', getValue: describeEntry },
  { header: 'Date', format: 'date', getValue: entry => entry.entryDate },
  { header: 'Job', getValue: entry => entry.jobTitle },
  CUSTOMER_COLUMN,
  { header: 'Before tax', format: 'money', getValue: entry => entry.amountCents },
];

export function RevenueReportScreen(): ReactNode {
  const { formatMoney } = useFormatters();
  const { id: customerId, pickerProps, getLink } = useRecordFilter('Customer');

  return (
    <ReportPage
      description="Invoices less credit notes, before tax. A void counts on the day it was made."
      filters={<CustomerPicker {...pickerProps} />}
    >
      {range => (
        <>
          <ReportQuery path="/reports/revenue" query={{ ...range, customerId }}>
            {({ totals, periods }) => (
              <>
                <FigureCards
                  figures={[
                    {
                      label: 'Revenue',
                      value: formatMoney(totals.revenueCents),
                      caption: 'Invoiced less credited',
                    },
                    {
                      label: 'Invoiced',
                      value: formatMoney(totals.invoicedCents),
                      caption: `${formatCount(totals.invoiceCount, 'invoice')} issued`,
                    },
                    {
                      label: 'Credited',
                      value: formatMoney(totals.creditedCents),
                      caption: 'On credit notes',
                    },
                  ]}
                />
                <TrendSection
                  title="Revenue over time"
                  periods={periods}
                  columns={AMOUNT_COLUMNS}
                />
              </>
            )}
          </ReportQuery>
          {!customerId && (
            <ReportTable
              name="Revenue by customer"
              path="/reports/revenue/customers"
              query={range}
              columns={[CUSTOMER_COLUMN, ...AMOUNT_COLUMNS]}
              searchPlaceholder="Customer"
              emptyTitle="No revenue"
              getRowPath={customer => getLink(customer.customerId)}
            />
          )}
          <ReportTable
            name="Invoices and credit notes"
            urlPrefix="entries."
            path="/reports/revenue/entries"
            query={{ ...range, customerId }}
            columns={ENTRY_COLUMNS}
            emptyTitle="No invoices"
            getRowPath={entry => `/invoices/${entry.invoiceId}`}
          />
        </>
      )}
    </ReportPage>
  );
}

function describeEntry({ kind, number }: RevenueEntry): string {
  const title = kind.startsWith('invoice')
    ? `Invoice ${number}`
    : `Credit note ${formatCreditNoteNumber(number)}`;
  return kind.endsWith('_void') ? `${title} voided` : title;
}
