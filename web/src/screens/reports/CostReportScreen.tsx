import type { ReactNode } from 'react';
import type { CostAmounts, JobCost, MachineCost } from '../../../../src/api/schema';
import { formatHours } from '../../../../src/domain/numbers';
import { MachinePicker, type Column } from '../../components';
import { useCompany, useFormatters } from '../../hooks';
import { formatCount } from '../../utils/formatters';
import { FigureCards } from './components/FigureCards';
import type { ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { TrendSection } from './components/TrendSection';
import { convertToHours, getJobPath, JOB_COLUMNS } from './reportColumns';
import { useRecordFilter } from './useRecordFilter';

const COMPONENT_COLUMNS: ChartColumn<CostAmounts>[] = [
  {
    header: 'Labor hours',
    format: 'hours',
    visibility: 'export',
    getValue: cost => convertToHours(cost.laborMinutes),
  },
  { header: 'Labor', format: 'money', color: 'blue', getValue: cost => cost.laborCents },
  { header: 'Parts', format: 'money', color: 'yellow.4', getValue: cost => cost.partsCents },
  {
    header: 'Parts without a cost',
    visibility: 'export',
    getValue: cost => cost.uncostedPartCount,
  },
];
const TOTAL_COLUMN: Column<CostAmounts> = {
  header: 'Total',
  format: 'money',
  getValue: cost => cost.totalCents,
};

const MACHINE_COLUMNS: Column<MachineCost>[] = [
  { header: 'Unit', getValue: machine => machine.unitNumber },
  { header: 'Description', visibility: 'wide', getValue: machine => machine.description },
  { header: 'Jobs', format: 'number', sort: 'jobCount', getValue: machine => machine.jobCount },
  ...COMPONENT_COLUMNS,
  { ...TOTAL_COLUMN, sort: 'totalCents' },
  { header: 'Meter hours', format: 'hours', getValue: machine => machine.meterHours },
  {
    header: 'Per meter hour',
    format: 'money',
    sort: 'centsPerMeterHour',
    getValue: machine => machine.centsPerMeterHour,
  },
];

const JOB_COST_COLUMNS: Column<JobCost>[] = [
  ...JOB_COLUMNS,
  { header: 'Closed', format: 'date', getValue: job => job.closedAt },
  ...COMPONENT_COLUMNS,
  TOTAL_COLUMN,
];

export function CostReportScreen(): ReactNode {
  const { formatMoney } = useFormatters();
  const { laborRateCents } = useCompany();
  const { id: machineId, pickerProps, getLink } = useRecordFilter('Machine');

  return (
    <ReportPage
      description="Jobs closed in the date range, with labor at your labor rate and parts at what they cost you."
      filters={<MachinePicker {...pickerProps} />}
    >
      {range => (
        <>
          <ReportQuery path="/reports/maintenance-cost" query={{ ...range, machineId }}>
            {({ totals, periods }) => (
              <>
                <FigureCards
                  figures={[
                    {
                      label: 'Total cost',
                      value: formatMoney(totals.totalCents),
                      caption: formatCount(totals.jobCount, 'job'),
                    },
                    {
                      label: 'Labor',
                      value: formatMoney(totals.laborCents),
                      caption:
                        laborRateCents === null
                          ? 'Settings has no labor rate yet'
                          : `${formatHours(convertToHours(totals.laborMinutes)!)} at ${formatMoney(laborRateCents)}`,
                    },
                    {
                      label: 'Parts',
                      value: formatMoney(totals.partsCents),
                      caption:
                        totals.uncostedPartCount > 0
                          ? `Excludes ${formatCount(totals.uncostedPartCount, 'part')} without a catalog cost`
                          : 'At catalog cost',
                    },
                  ]}
                />
                <TrendSection
                  title="Cost over time"
                  periods={periods}
                  columns={[...COMPONENT_COLUMNS, TOTAL_COLUMN]}
                />
              </>
            )}
          </ReportQuery>
          <ReportTable
            name="Cost by machine"
            path="/reports/maintenance-cost/machines"
            query={{ ...range, machineId }}
            columns={MACHINE_COLUMNS}
            defaultSort={{ sort: 'totalCents', order: 'desc' }}
            emptyTitle="No machine was serviced"
            getRowPath={machine =>
              machineId ? `/machines/${machineId}` : getLink(machine.machineId)
            }
          />
          <ReportTable
            name="Cost by job"
            urlPrefix="jobs."
            path="/reports/maintenance-cost/jobs"
            query={{ ...range, machineId }}
            columns={JOB_COST_COLUMNS}
            emptyTitle="No job was closed"
            getRowPath={getJobPath}
          />
        </>
      )}
    </ReportPage>
  );
}
