import { Text } from '@mantine/core';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../src/api/schema';
import { JOB_STATUS_LABELS } from '../../../../../src/domain/labels';
import { DataTable, JobStatusBadge, type Column } from '../../../components';

const COLUMNS: Column<JobSummary>[] = [
  { header: 'Call', sort: 'number', getValue: call => call.number },
  { header: 'Unit', sort: 'unitNumber', getValue: call => call.unitNumber },
  {
    header: 'Complaint',
    getValue: call => call.title,
    render: call => (
      <Text lineClamp={2} inherit>
        {call.title}
      </Text>
    ),
  },
  { header: 'Technician', getValue: call => call.assigneeName },
  {
    header: 'Status',
    sort: 'status',
    getValue: call => JOB_STATUS_LABELS[call.status],
    render: call => <JobStatusBadge status={call.status} />,
  },
  { header: 'Created', sort: 'createdAt', format: 'date', getValue: call => call.createdAt },
];

interface Props {
  customerId: string;
}

export function CustomerCallTable({ customerId }: Props): ReactNode {
  return (
    <DataTable
      name="Calls"
      hasTitle
      path="/jobs"
      query={{ customerId }}
      urlPrefix="calls."
      columns={COLUMNS}
      defaultSort={{ sort: 'createdAt', order: 'desc' }}
      getRowPath={call => `/jobs/${call.id}`}
      emptyState={{
        icon: ClipboardList,
        title: 'No calls yet',
        description: 'Calls appear here once they are linked to this customer.',
      }}
    />
  );
}
