import { SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { ReportPeriod } from '../../../../../src/api/schema';
import { ExportButton, Section, TableGrid } from '../../../components';
import { useUrlParams } from '../../../hooks';
import { createPeriodFormatter } from '../periodLabels';
import { ReportChart, type ChartColumn, type ChartType } from './ReportChart';

interface Props<Period> {
  title: string;
  type?: ChartType;
  periods: Period[];
  columns: ChartColumn<NoInfer<Period>>[];
}

/** Figures by period, as a chart or a table. Choosing a period narrows the report to it. */
export function TrendSection<Period extends ReportPeriod>({
  title,
  type = 'stacked',
  periods,
  columns: figureColumns,
}: Props<Period>): ReactNode {
  const [view, setView] = useState('Chart');
  const { buildLink } = useUrlParams();
  if (!periods.some(period => figureColumns.some(column => column.getValue!(period)))) {
    return null;
  }
  const columns: ChartColumn<Period>[] = [
    { header: 'Period', getValue: createPeriodFormatter(periods) },
    { header: 'From', visibility: 'export', getValue: period => period.fromDate },
    { header: 'To', visibility: 'export', getValue: period => period.toDate },
    ...figureColumns,
  ];
  const getRowPath = (period: Period): string =>
    buildLink({ from: period.fromDate, to: period.toDate });

  return (
    <Section
      title={title}
      actions={
        <>
          <SegmentedControl
            size="xs"
            aria-label={`View of ${title}`}
            data={['Chart', 'Table']}
            value={view}
            onChange={setView}
          />
          <ExportButton name={title} columns={columns} loadRows={() => periods} />
        </>
      }
    >
      {view === 'Chart' ? (
        <ReportChart
          title={title}
          type={type}
          rows={periods}
          columns={columns}
          getRowPath={getRowPath}
        />
      ) : (
        <TableGrid name={title} rows={periods} columns={columns} getRowPath={getRowPath} />
      )}
    </Section>
  );
}
