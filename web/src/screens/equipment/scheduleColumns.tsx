import type { ScheduleOverview } from '../../../../src/api/schema';
import { formatNextDue, getNextDue } from '../../../../src/domain/nextDue';
import type { Column } from '../../components';
import { NextDueCell } from './components/NextDueCell';

/** The columns that a machine's schedules and the planning list share. */
export const NEXT_DUE_COLUMNS: Column<ScheduleOverview>[] = [
  {
    header: 'Next due',
    sort: 'expectedDate',
    getValue: overview =>
      formatNextDue(getNextDue(overview.schedule, overview, overview.companyDate)),
    render: overview => <NextDueCell overview={overview} />,
  },
  {
    header: 'Expected on',
    format: 'date',
    visibility: 'export',
    getValue: overview => overview.expectedDate,
  },
  {
    header: 'Due at hours',
    format: 'number',
    visibility: 'export',
    getValue: overview => overview.schedule.nextDueHours,
  },
];
