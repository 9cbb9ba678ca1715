import type { ReactNode } from 'react';
import type { JobLabor, TechnicianLabor } from '../../../../src/api/schema';
import { formatHours } from '../../../../src/domain/numbers';
import { formatRate } from '../../../../src/domain/reportFigures';
import { LocalTable, Section, TechnicianPicker } from '../../components';
import { useFormatters } from '../../hooks';
import { FigureCards } from './components/FigureCards';
import { ReportChart, type ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import {
  convertToHours,
  convertToPercent,
  CUSTOMER_COLUMN,
  getJobPath,
  JOB_COLUMNS,
} from './reportColumns';
import { useRecordFilter } from './useRecordFilter';

type Labor = Pick<JobLabor, 'recordedMinutes' | 'billedMinutes' | 'billedCents'>;

const MAX_CHARTED_TECHNICIANS = 12;

const LABOR_COLUMNS: ChartColumn<Labor>[] = [
  {
    header: 'Recorded hours',
    format: 'hours',
    color: 'blue.3',
    getValue: labor => convertToHours(labor.recordedMinutes),
  },
  {
    header: 'Billed hours',
    format: 'hours',
    color: 'blue',
    getValue: labor => convertToHours(labor.billedMinutes),
  },
  { header: 'Billed amount', format: 'money', getValue: labor => labor.billedCents },
];

const TECHNICIAN_COLUMNS: ChartColumn<TechnicianLabor>[] = [
  { header: 'Technician', getValue: labor => (labor.userId ? labor.name : 'Added by the office') },
  ...LABOR_COLUMNS,
  {
    header: 'Billed share',
    format: 'percent',
    getValue: labor => convertToPercent(getBilledShare(labor)),
  },
];

export function LaborReportScreen(): ReactNode {
  const { formatMoney } = useFormatters();
  const { id: technicianId, pickerProps, getLink } = useRecordFilter('Technician');
  const getRowPath = ({ userId }: TechnicianLabor): string | undefined =>
    userId ? getLink(userId) : undefined;

  function renderTotals(totals: Labor): ReactNode {
    return (
      <FigureCards
        figures={[
          {
            label: 'Recorded',
            value: formatHours(convertToHours(totals.recordedMinutes)!),
            caption: 'On calls and PM jobs',
          },
          {
            label: 'Billed',
            value: formatHours(convertToHours(totals.billedMinutes)!),
            caption: 'On issued invoices',
          },
          {
            label: 'Billed share',
            value: formatRate(getBilledShare(totals)),
            caption: 'Of the recorded hours',
          },
          {
            label: 'Billed amount',
            value: formatMoney(totals.billedCents),
            caption: 'Before tax and credits',
          },
        ]}
      />
    );
  }

  function renderTechnicians(technicians: TechnicianLabor[]): ReactNode {
    const title =
      technicians.length > MAX_CHARTED_TECHNICIANS
        ? `The ${MAX_CHARTED_TECHNICIANS} technicians with the most hours`
        : 'Hours recorded and billed';
    return (
      <>
        {technicians.length > 0 && (
          <Section title={title}>
            <ReportChart
              title={title}
              type="grouped"
              rows={technicians.slice(0, MAX_CHARTED_TECHNICIANS)}
              columns={TECHNICIAN_COLUMNS}
              getRowPath={getRowPath}
            />
          </Section>
        )}
        <LocalTable
          title="Labor by technician"
          columns={TECHNICIAN_COLUMNS}
          rows={technicians}
          emptyMessage="No labor was recorded or billed in this date range."
          getRowPath={getRowPath}
        />
      </>
    );
  }

  return (
    <ReportPage
      description="Hours worked in the date range, and hours on the invoices issued in it."
      filters={<TechnicianPicker {...pickerProps} />}
    >
      {range => (
        <>
          <ReportQuery path="/reports/labor" query={range}>
            {({ technicians }) => (
              <>
                {renderTotals(
                  sumLabor(
                    technicians.filter(({ userId }) => !technicianId || userId === technicianId),
                  ),
                )}
                {!technicianId && renderTechnicians(technicians)}
              </>
            )}
          </ReportQuery>
          {technicianId && (
            <ReportTable
              name="Labor by job"
              path="/reports/labor/jobs"
              query={{ ...range, technicianId }}
              columns={[
                ...JOB_COLUMNS,
                { ...CUSTOMER_COLUMN, visibility: 'wide' },
                ...LABOR_COLUMNS,
              ]}
              emptyTitle="No labor"
              getRowPath={getJobPath}
            />
          )}
        </>
      )}
    </ReportPage>
  );
}

function sumLabor(rows: Labor[]): Labor {
  const sumField = (field: keyof Labor): number =>
    rows.reduce((total, row) => total + row[field], 0);
  return {
    recordedMinutes: sumField('recordedMinutes'),
    billedMinutes: sumField('billedMinutes'),
    billedCents: sumField('billedCents'),
  };
}

function getBilledShare({ recordedMinutes, billedMinutes }: Labor): number | null {
  return recordedMinutes > 0 ? billedMinutes / recordedMinutes : null;
}
