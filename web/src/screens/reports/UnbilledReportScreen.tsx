import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';
import type { UnbilledPeriod, UnbilledStage, UnbilledWork } from '../../../../src/api/schema';
import { formatDecimal } from '../../../../src/domain/numbers';
import { RecordLink, type Column } from '../../components';
import { useFormatters, useUrlParams } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { FigureCards } from './components/FigureCards';
import type { ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { TrendSection } from './components/TrendSection';
import { CUSTOMER_COLUMN, getJobPath, JOB_COLUMNS } from './reportColumns';

const STAGE_LABELS: Record<UnbilledStage, string> = {
  customer: 'To bill',
  draft: 'Draft invoice',
  internal: 'Own fleet',
};

const PERIOD_COLUMNS: ChartColumn<UnbilledPeriod>[] = [
  { header: 'Jobs', format: 'number', getValue: period => period.jobCount },
  {
    header: STAGE_LABELS.customer,
    format: 'money',
    color: 'blue',
    getValue: period => period.customerCents,
  },
  {
    header: STAGE_LABELS.draft,
    format: 'money',
    color: 'yellow.4',
    getValue: period => period.draftCents,
  },
  {
    header: STAGE_LABELS.internal,
    format: 'money',
    color: 'gray.4',
    getValue: period => period.internalCents,
  },
];

const WORK_COLUMNS: Column<UnbilledWork>[] = [
  ...JOB_COLUMNS,
  CUSTOMER_COLUMN,
  { header: 'Closed', format: 'date', getValue: work => work.closedAt },
  { header: 'Stage', getValue: work => STAGE_LABELS[work.stage] },
  { header: 'Estimate', format: 'money', getValue: work => work.estimatedCents },
];

export function UnbilledReportScreen(): ReactNode {
  const { formatMoney, formatDate, formatInTimeZone } = useFormatters();
  const { buildLink } = useUrlParams();

  function renderEarlierWorkAlert(earliestClosedAt: string, fromDate: string): ReactNode {
    const earliestDate = formatInTimeZone(earliestClosedAt, 'yyyy-MM-dd');
    return (
      earliestDate < fromDate && (
        <Alert color="yellow">
          Earlier work is also unbilled.{' '}
          <RecordLink to={buildLink({ from: earliestDate })}>
            Show from {formatDate(earliestDate)}
          </RecordLink>
        </Alert>
      )
    );
  }

  return (
    <ReportPage description="Jobs closed in the date range that are in Ready to bill or on a draft, at today’s prices before tax.">
      {range => (
        <>
          <ReportQuery path="/reports/unbilled" query={range}>
            {({ totals, periods, earliestClosedAt }) => (
              <>
                {earliestClosedAt && renderEarlierWorkAlert(earliestClosedAt, range.from)}
                <FigureCards
                  figures={[
                    {
                      label: 'Unbilled jobs',
                      value: formatDecimal(totals.jobCount),
                      caption: 'Calls and PM jobs',
                    },
                    {
                      label: STAGE_LABELS.customer,
                      value: formatMoney(totals.customerCents),
                      caption: 'Customers’ machines and damage',
                    },
                    {
                      label: 'Draft invoices',
                      value: formatMoney(totals.draftCents),
                      caption: 'Not issued yet',
                    },
                    {
                      label: STAGE_LABELS.internal,
                      value: formatMoney(totals.internalCents),
                      caption: 'Usually marked internal',
                    },
                  ]}
                />
                <TrendSection
                  title="Unbilled work by closing date"
                  periods={periods}
                  columns={PERIOD_COLUMNS}
                />
              </>
            )}
          </ReportQuery>
          <ReportTable
            name="Unbilled jobs"
            path="/reports/unbilled/jobs"
            query={range}
            columns={WORK_COLUMNS}
            filters={[{ param: 'stage', label: 'Stage', options: buildOptions(STAGE_LABELS) }]}
            emptyTitle="Nothing is unbilled"
            getRowPath={work =>
              work.draftInvoiceId ? `/invoices/${work.draftInvoiceId}` : getJobPath(work)
            }
          />
        </>
      )}
    </ReportPage>
  );
}
