import type { ReactNode } from 'react';
import type {
  DamageAmounts,
  DamageOutcome,
  DamagePeriod,
  DamageRecovery,
} from '../../../../src/api/schema';
import { formatDecimal } from '../../../../src/domain/numbers';
import type { Column } from '../../components';
import { useFormatters } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { FigureCards } from './components/FigureCards';
import type { ChartColumn } from './components/ReportChart';
import { ReportPage } from './components/ReportPage';
import { ReportQuery } from './components/ReportQuery';
import { ReportTable } from './components/ReportTable';
import { TrendSection } from './components/TrendSection';
import { CUSTOMER_COLUMN, getJobPath, JOB_COLUMNS } from './reportColumns';

const OUTCOME_LABELS: Record<DamageOutcome, string> = {
  billed: 'Billed',
  waived: 'Waived',
  unbilled: 'Not billed yet',
};

const AMOUNT_COLUMNS: ChartColumn<DamageAmounts>[] = [
  {
    header: 'Repair cost',
    format: 'money',
    color: 'gray.4',
    getValue: amounts => amounts.repairCents,
  },
  { header: 'Billed', format: 'money', color: 'blue', getValue: amounts => amounts.billedCents },
  {
    header: 'Recovered',
    format: 'money',
    color: 'green.4',
    getValue: amounts => amounts.recoveredCents,
  },
];

const PERIOD_COLUMNS: ChartColumn<DamagePeriod>[] = [
  { header: 'Flagged', format: 'number', getValue: period => period.flaggedCount },
  ...AMOUNT_COLUMNS,
];

const CALL_COLUMNS: Column<DamageRecovery>[] = [
  ...JOB_COLUMNS,
  { ...CUSTOMER_COLUMN, visibility: 'wide' },
  { header: 'Flagged', format: 'date', getValue: call => call.flaggedAt },
  { header: 'Damage', visibility: 'export', getValue: call => call.damageNote },
  { header: 'Outcome', getValue: call => OUTCOME_LABELS[call.outcome] },
  ...AMOUNT_COLUMNS,
];

export function DamageReportScreen(): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <ReportPage description="Damage flagged in the date range, and what has been billed and paid for it since, before tax.">
      {range => (
        <>
          <ReportQuery path="/reports/damage" query={range}>
            {({ totals, periods }) => (
              <>
                <FigureCards
                  figures={[
                    {
                      label: 'Flagged',
                      value: formatDecimal(totals.flaggedCount),
                      caption: `${formatDecimal(totals.billedCount)} billed, ${formatDecimal(totals.waivedCount)} waived`,
                    },
                    {
                      label: 'Repair cost',
                      value: formatMoney(totals.repairCents),
                      caption: 'Of the closed calls',
                    },
                    {
                      label: 'Billed',
                      value: formatMoney(totals.billedCents),
                      caption: 'After credit notes',
                    },
                    {
                      label: 'Recovered',
                      value: formatMoney(totals.recoveredCents),
                      caption: 'Paid by customers',
                    },
                  ]}
                />
                <TrendSection
                  title="Damage over time"
                  type="grouped"
                  periods={periods}
                  columns={PERIOD_COLUMNS}
                />
              </>
            )}
          </ReportQuery>
          <ReportTable
            name="Damage calls"
            path="/reports/damage/calls"
            query={range}
            columns={CALL_COLUMNS}
            filters={[
              { param: 'outcome', label: 'Outcome', options: buildOptions(OUTCOME_LABELS) },
            ]}
            emptyTitle="No damage was flagged"
            getRowPath={getJobPath}
          />
        </>
      )}
    </ReportPage>
  );
}
