import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Machine, PmSchedule, ScheduleOverview } from '../../../../../src/api/schema';
import { formatInterval } from '../../../../../src/domain/nextDue';
import { formatHours } from '../../../../../src/domain/numbers';
import { DialogButton, LocalTable, type Column } from '../../../components';
import { useFormatters } from '../../../hooks';
import { NEXT_DUE_COLUMNS } from '../scheduleColumns';
import { CaptionedCell } from './CaptionedCell';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleDialog } from './ScheduleDialog';
import { describeOpenJob, ScheduleJobCell } from './ScheduleJobCell';

interface Props {
  machine: Machine;
  overviews: ScheduleOverview[];
}

export function ScheduleTable({ machine, overviews }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const isRetired = machine.status === 'retired';
  const columns: Column<ScheduleOverview>[] = [
    {
      header: 'Service',
      getValue: overview => overview.templateName,
      render: overview => (
        <CaptionedCell caption={describeInterval(overview)}>{overview.templateName}</CaptionedCell>
      ),
    },
    { header: 'Interval', visibility: 'export', getValue: describeInterval },
    {
      header: 'Includes',
      visibility: 'wide',
      getValue: overview => listIncludedNames(overview, overviews),
    },
    {
      header: 'Last done',
      format: 'date',
      getValue: ({ schedule }) => schedule.lastDoneAt,
      render: ({ schedule }) => (
        <CaptionedCell caption={describeLastDoneHours(schedule)}>
          {formatDate(schedule.lastDoneAt!)}
        </CaptionedCell>
      ),
    },
    ...NEXT_DUE_COLUMNS,
    { header: 'Technician', getValue: overview => overview.assigneeName || 'Unassigned' },
    {
      header: 'PM job',
      getValue: describeOpenJob,
      render: overview =>
        isRetired && !overview.openJob ? (
          'None while retired'
        ) : (
          <ScheduleJobCell overview={overview} />
        ),
    },
    {
      header: 'Actions',
      render: overview => <ScheduleActions overview={overview} machineOverviews={overviews} />,
    },
  ];

  return (
    <LocalTable
      title="PM schedules"
      columns={columns}
      rows={overviews}
      emptyMessage="No schedules yet. Add one, and its PM job is created whenever the service comes due."
      actions={
        <DialogButton
          label="Add schedule"
          variant="light"
          size="xs"
          leftSection={<Plus size={14} />}
        >
          {onClose => (
            <ScheduleDialog machineId={machine.id} otherOverviews={overviews} onClose={onClose} />
          )}
        </DialogButton>
      }
    />
  );
}

function describeInterval({ schedule }: ScheduleOverview): string {
  return `Every ${formatInterval(schedule.intervalHours, schedule.intervalDays)}`;
}

function describeLastDoneHours({ intervalHours, lastDoneHours }: PmSchedule): string {
  if (intervalHours === null || lastDoneHours === null) {
    return '';
  }
  return lastDoneHours < 0 ? 'On the old meter' : `At ${formatHours(lastDoneHours)}`;
}

function listIncludedNames({ schedule }: ScheduleOverview, overviews: ScheduleOverview[]): string {
  return overviews
    .filter(overview => schedule.includedScheduleIds.includes(overview.id))
    .map(overview => overview.templateName)
    .join(', ');
}
