import { Badge, Group } from '@mantine/core';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../src/api/schema';
import { isJobOpen } from '../../../../../src/domain/jobs';
import { JOB_STATUS_LABELS, PRIORITY_LABELS } from '../../../../../src/domain/labels';
import {
  CustomerPicker,
  DataTable,
  JobStatusBadge,
  TechnicianPicker,
  type Column,
  type Filter,
} from '../../../components';
import { EMPTY_VALUE } from '../../../utils/formatters';
import { buildOptions } from '../../../utils/options';
import { formatJobTitle, JOB_TYPE_LABELS } from '../jobLabels';
import { UserText } from './UserText';

const STATUS_FILTER: Filter = {
  param: 'status',
  label: 'Status',
  options: buildOptions({ open: 'All open', unassigned: 'Unassigned', ...JOB_STATUS_LABELS }),
};

const PAGE_FILTERS: Filter[] = [
  STATUS_FILTER,
  { param: 'type', label: 'Type', options: buildOptions(JOB_TYPE_LABELS) },
  { param: 'assigneeId', label: 'Technician', input: TechnicianPicker },
  { param: 'customerId', label: 'Customer', input: CustomerPicker },
];

const COLUMNS: Column<JobSummary>[] = [
  { header: 'Job', sort: 'number', width: 172, getValue: formatJobTitle },
  { header: 'Unit', sort: 'unitNumber', width: 84, getValue: job => job.unitNumber },
  { header: 'Machine', visibility: 'export', getValue: job => job.machineDescription },
  { header: 'Customer', sort: 'customerName', getValue: job => job.customerName },
  {
    header: 'Complaint',
    visibility: 'wide',
    getValue: getComplaint,
    render: job => <UserText lineClamp={1}>{getComplaint(job) || EMPTY_VALUE}</UserText>,
  },
  { header: 'Technician', width: 130, getValue: job => job.assigneeName },
  { header: 'Priority', visibility: 'export', getValue: job => PRIORITY_LABELS[job.priority] },
  {
    header: 'Status',
    getValue: job => JOB_STATUS_LABELS[job.status],
    render: job => (
      <Group gap={4} wrap="nowrap">
        <JobStatusBadge status={job.status} />
        {isJobOpen(job) && job.priority === 'urgent' && <Badge color="red">Urgent</Badge>}
      </Group>
    ),
  },
  { header: 'Opened', sort: 'createdAt', format: 'date', getValue: job => job.createdAt },
  {
    header: 'Closed',
    sort: 'closedAt',
    format: 'date',
    visibility: 'wide',
    getValue: job => job.closedAt,
  },
];

interface Props {
  /** Makes the table a section of a customer's or a machine's page. */
  title?: string;
  query?: { customerId: string } | { machineId: string };
}

export function JobTable({ title, query }: Props): ReactNode {
  const fixedHeader = query && ('customerId' in query ? 'Customer' : 'Unit');

  return (
    <DataTable
      name={title ?? 'Jobs'}
      hasTitle={title !== undefined}
      urlPrefix={query && 'jobs.'}
      path="/jobs"
      query={query}
      columns={COLUMNS.filter(column => column.header !== fixedHeader)}
      defaultSort={{ sort: 'createdAt', order: 'desc' }}
      searchPlaceholder={query ? 'Number or complaint' : 'Call, unit, customer, complaint'}
      filters={query ? [STATUS_FILTER] : PAGE_FILTERS}
      getRowPath={job => `/jobs/${job.id}`}
      emptyState={{
        icon: ClipboardList,
        title: 'No jobs yet',
        description: 'Choose New call to record the first one.',
      }}
    />
  );
}

function getComplaint(job: JobSummary): string {
  return job.type === 'call' ? job.title : '';
}
