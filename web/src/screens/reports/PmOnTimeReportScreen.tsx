import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PmOnTimePeriod, PmOutcome, ReportedPmJob } from '../../../../src/api/schema';
import { formatDays, formatDecimal } from '../../../../src/domain/numbers';
import { formatRate } from '../../../../src/domain/reportFigures';
import { TechnicianPicker, type Column } from '../../components';
import { useUrlParams } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { FigureCards } from './components/FigureCards';
import type { ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { TrendSection } from './components/TrendSection';
import { convertToPercent, getJobPath, JOB_COLUMNS, TECHNICIAN_COLUMN } from './reportColumns';
import { useRecordFilter } from './useRecordFilter';

const GRACE_DAY_COUNTS = [0, 3, 7, 14, 30];
const DEFAULT_GRACE_DAYS = 7;

const OUTCOME_LABELS: Record<PmOutcome, string> = {
  on_time: 'On time',
  late: 'Done late',
  overdue: 'Overdue',
  pending: 'Still in time',
};

const PERIOD_COLUMNS: ChartColumn<PmOnTimePeriod>[] = [
  {
    header: OUTCOME_LABELS.on_time,
    format: 'number',
    color: 'green.5',
    getValue: period => period.onTimeCount,
  },
  {
    header: OUTCOME_LABELS.late,
    format: 'number',
    color: 'yellow.4',
    getValue: period => period.lateCount,
  },
  {
    header: OUTCOME_LABELS.overdue,
    format: 'number',
    color: 'red',
    getValue: period => period.overdueCount,
  },
  {
    header: OUTCOME_LABELS.pending,
    format: 'number',
    color: 'gray.4',
    getValue: period => period.pendingCount,
  },
  {
    header: 'On-time rate',
    format: 'percent',
    getValue: period => convertToPercent(period.onTimeRate),
  },
];

const COLUMNS: Column<ReportedPmJob>[] = [
  ...JOB_COLUMNS,
  { ...TECHNICIAN_COLUMN, visibility: 'wide' },
  { header: 'Due', format: 'date', getValue: job => job.dueDate },
  { header: 'Completed', format: 'date', getValue: job => job.completedAt },
  { header: 'Outcome', getValue: job => OUTCOME_LABELS[job.outcome] },
];

export function PmOnTimeReportScreen(): ReactNode {
  const { id: technicianId, pickerProps } = useRecordFilter('Technician');
  const { getParam, setParams } = useUrlParams();
  const graceDays =
    GRACE_DAY_COUNTS.find(dayCount => String(dayCount) === getParam('graceDays')) ??
    DEFAULT_GRACE_DAYS;

  return (
    <ReportPage
      description="PM jobs opened in the date range. One is on time if it is completed within the grace period."
      filters={
        <>
          <TechnicianPicker {...pickerProps} />
          <Select
            label="Grace period"
            w={110}
            data={GRACE_DAY_COUNTS.map(dayCount => ({
              value: String(dayCount),
              label: formatDays(dayCount),
            }))}
            value={String(graceDays)}
            onChange={value => setParams({ graceDays: value })}
          />
        </>
      }
    >
      {range => (
        <>
          <ReportQuery path="/reports/pm-on-time" query={{ ...range, technicianId, graceDays }}>
            {({ totals, periods }) => (
              <>
                <FigureCards
                  figures={[
                    {
                      label: 'On-time rate',
                      value: formatRate(totals.onTimeRate),
                      caption: `${formatDecimal(totals.onTimeCount)} done on time`,
                    },
                    {
                      label: OUTCOME_LABELS.late,
                      value: formatDecimal(totals.lateCount),
                      caption: 'After the grace period',
                    },
                    {
                      label: OUTCOME_LABELS.overdue,
                      value: formatDecimal(totals.overdueCount),
                      caption: 'Open, and already late',
                    },
                    {
                      label: OUTCOME_LABELS.pending,
                      value: formatDecimal(totals.pendingCount),
                      caption: 'Open, not in the rate',
                    },
                  ]}
                />
                <TrendSection
                  title="PM jobs over time"
                  periods={periods}
                  columns={PERIOD_COLUMNS}
                />
              </>
            )}
          </ReportQuery>
          <ReportTable
            name="PM jobs"
            path="/reports/pm-on-time/jobs"
            query={{ ...range, technicianId, graceDays }}
            columns={COLUMNS}
            filters={[
              { param: 'outcome', label: 'Outcome', options: buildOptions(OUTCOME_LABELS) },
            ]}
            emptyTitle="No PM jobs"
            getRowPath={getJobPath}
          />
        </>
      )}
    </ReportPage>
  );
}
