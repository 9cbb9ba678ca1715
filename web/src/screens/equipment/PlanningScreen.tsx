import { Button } from '@mantine/core';
import { CalendarCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { ScheduleOverview } from '../../../../src/api/schema';
import {
  DataTable,
  Page,
  RecordLink,
  TechnicianPicker,
  type Column,
  type Filter,
} from '../../components';
import { AssigneeButton } from './components/AssigneeButton';
import { CaptionedCell } from './components/CaptionedCell';
import { describeOpenJob, ScheduleJobCell } from './components/ScheduleJobCell';
import { NEXT_DUE_COLUMNS } from './scheduleColumns';

const FILTERS: Filter[] = [
  {
    param: 'withinDays',
    label: 'Due within',
    defaultValue: '30',
    options: [
      { value: '0', label: 'Due now' },
      { value: '7', label: 'Next 7 days' },
      { value: '30', label: 'Next 30 days' },
      { value: '90', label: 'Next 90 days' },
      { value: '365', label: 'Next 12 months' },
    ],
  },
  { param: 'assigneeId', label: 'Technician', input: TechnicianPicker },
  {
    param: 'isAssigned',
    label: 'Assignment',
    options: [
      { value: 'false', label: 'Unassigned' },
      { value: 'true', label: 'Assigned' },
    ],
  },
];

const COLUMNS: Column<ScheduleOverview>[] = [
  {
    header: 'Unit',
    sort: 'unitNumber',
    getValue: overview => overview.unitNumber,
    render: ({ schedule, unitNumber, description }) => (
      <CaptionedCell caption={description}>
        <RecordLink to={`/machines/${schedule.machineId}`}>{unitNumber}</RecordLink>
      </CaptionedCell>
    ),
  },
  { header: 'Description', visibility: 'export', getValue: overview => overview.description },
  { header: 'Service', sort: 'templateName', getValue: overview => overview.templateName },
  ...NEXT_DUE_COLUMNS,
  {
    header: 'Hours',
    format: 'number',
    visibility: 'wide',
    getValue: overview => overview.lastMeterHours,
  },
  {
    header: 'Hours a day',
    format: 'number',
    visibility: 'wide',
    getValue: overview => overview.averageDailyHours,
  },
  {
    header: 'Technician',
    getValue: overview => overview.assigneeName,
    render: overview => <AssigneeButton overview={overview} />,
  },
  {
    header: 'PM job',
    getValue: describeOpenJob,
    render: overview => <ScheduleJobCell overview={overview} />,
  },
];

export function PlanningScreen(): ReactNode {
  return (
    <Page
      title="PM planning"
      subtitle="A job is created when a service comes due. Forecasts use each machine’s last 90 days."
    >
      <DataTable
        name="Upcoming services"
        path="/schedules"
        columns={COLUMNS}
        defaultSort={{ sort: 'expectedDate', order: 'asc' }}
        searchPlaceholder="Machine or service"
        filters={FILTERS}
        emptyState={{
          icon: CalendarCheck,
          title: 'Nothing due in the next 30 days',
          description: 'Services appear here once machines have PM schedules that are coming due.',
          action: (
            <Button component={Link} to="/machines" variant="light">
              Go to machines
            </Button>
          ),
        }}
      />
    </Page>
  );
}
