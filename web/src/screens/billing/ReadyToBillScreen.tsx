import { Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { BillableJob } from '../../../../src/api/schema';
import { DataTable, Page, type Column, type Filter } from '../../components';
import { BillableJobActions } from './components/BillableJobActions';
import { BillableJobTitle } from './components/BillableJobTitle';
import { NonBillableActions } from './components/NonBillableActions';
import { BILLABLE_REASON_LABELS, formatUnbilledWork } from './labels';

const FILTERS: Filter[] = [
  {
    param: 'defaultBillingType',
    label: 'Work',
    options: [
      { value: 'customer', label: 'For customers' },
      { value: 'internal', label: 'Own fleet wear' },
    ],
  },
];

const COLUMNS: Column<BillableJob>[] = [
  { header: 'Job', getValue: job => job.jobTitle, render: job => <BillableJobTitle job={job} /> },
  { header: 'Reason', visibility: 'export', getValue: job => BILLABLE_REASON_LABELS[job.reason] },
  {
    header: 'Unit',
    getValue: job => job.unitNumber,
    render: job => (
      <>
        {job.unitNumber}
        {job.isShopOwned && (
          <Text c="dimmed" size="xs" textWrap="nowrap">
            Own fleet
          </Text>
        )}
      </>
    ),
  },
  { header: 'Customer', getValue: job => job.customerName },
  { header: 'Closed', format: 'date', visibility: 'wide', getValue: job => job.closedAt },
  { header: 'Unbilled work', visibility: 'wide', getValue: formatUnbilledWork },
  { header: 'Estimate', format: 'money', getValue: job => job.estimatedCents || null },
  { header: 'Actions', render: job => <BillableJobActions job={job} /> },
];

export function ReadyToBillScreen(): ReactNode {
  return (
    <Page
      title="Ready to bill"
      subtitle="Oldest first. Estimates leave out tax and anything without a price."
    >
      <DataTable
        name="Ready to bill"
        path="/billable-jobs"
        columns={COLUMNS}
        searchPlaceholder="Job, unit or customer"
        filters={FILTERS}
        renderSelectionActions={(jobs, clearSelection) => (
          <NonBillableActions jobs={jobs} onMarked={clearSelection} />
        )}
        emptyState={{
          icon: CircleCheck,
          title: 'Nothing to bill',
          description: 'Calls and PMs appear here when they are completed.',
        }}
      />
    </Page>
  );
}
