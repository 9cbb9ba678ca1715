import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { CustomerAging } from '../../../../src/api/schema';
import { DateInput, LocalTable, Page, QueryView, type Column } from '../../components';
import { useApiQuery, useCompany, useDateParam } from '../../hooks';
import { AGING_BUCKETS } from './agingBuckets';
import { AgingSummary } from './components/AgingSummary';

const COLUMNS: Column<CustomerAging>[] = [
  { header: 'Customer', getValue: customer => customer.customerName },
  ...AGING_BUCKETS.map(({ key, label }): Column<CustomerAging> => ({
    header: label,
    format: 'money',
    getValue: customer => customer.amounts[key] || null,
  })),
];

export function AgingScreen(): ReactNode {
  const asOf = useDateParam('asOf', useCompany().companyDate);
  const agingQuery = useApiQuery('/aging', { query: { asOf: asOf.date } });

  return (
    <Page
      title="Receivables"
      actions={
        <Button component={Link} to="/receivables/exports" variant="default">
          Accounting exports
        </Button>
      }
    >
      <DateInput label="As of" w={170} {...asOf.inputProps} />
      <QueryView query={agingQuery}>
        {aging => (
          <>
            <AgingSummary asOfDate={asOf.date} amounts={aging.totals} />
            <LocalTable
              title="Aging by customer"
              columns={COLUMNS}
              rows={aging.customers}
              emptyMessage="No customer owed anything on this date."
              getRowPath={customer => `/receivables/${customer.customerId}?to=${asOf.date}`}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
