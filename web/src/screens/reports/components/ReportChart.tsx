import { BarChart, LineChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { formatCell, type Column } from '../../../components/table/columns';
import { useFormatters } from '../../../hooks';

const POINTER_STYLE = { cursor: 'pointer' };

/** A column that the chart draws if it has a color. */
export type ChartColumn<Row> = Column<Row> & { color?: string };
export type ChartType = 'stacked' | 'grouped' | 'line';

interface Props<Row> {
  title: string;
  type: ChartType;
  rows: Row[];
  /** The first column labels the rows. */
  columns: ChartColumn<Row>[];
  getRowPath(row: Row): string | undefined;
}

export function ReportChart<Row>({
  title,
  type,
  rows,
  columns,
  getRowPath,
}: Props<Row>): ReactNode {
  const navigate = useNavigate();
  const formatters = useFormatters();
  const drawnColumns = columns.filter(column => column.color);
  const { format } = drawnColumns[0];
  const formatValue = (value: number): string => formatCell(value, format, formatters);

  function openRow(index: number): void {
    const row = rows[index];
    const path = row && getRowPath(row);
    if (path) {
      navigate(path);
    }
  }

  const chartProps = {
    role: 'img',
    'aria-label': `Chart: ${title}`,
    accessibilityLayer: false,
    h: drawnColumns.length > 1 ? 260 : 200,
    data: rows.map(row =>
      Object.fromEntries(columns.map(column => [column.header, column.getValue!(row)])),
    ),
    dataKey: columns[0].header,
    series: drawnColumns.map(({ header, color }) => ({ name: header, color })),
    withLegend: drawnColumns.length > 1,
    gridProps: { syncWithTicks: true },
    legendProps: { itemSorter: null },
    valueFormatter: formatValue,
    xAxisProps: {
      interval: 'equidistantPreserveStart' as const,
      minTickGap: 16,
      padding: { left: 16, right: 32 },
    },
    yAxisProps: {
      width: 'auto' as const,
      padding: { top: 8 },
      allowDecimals: false,
      niceTicks: 'snap125' as const,
      tickFormatter: (value: number) => formatValue(value).replace(/\.00$/, ''),
    },
  };

  return type === 'line' ? (
    <LineChart
      {...chartProps}
      curveType="linear"
      lineChartProps={{
        style: POINTER_STYLE,
        onClick: ({ activeIndex }) => openRow(Number(activeIndex ?? -1)),
      }}
    />
  ) : (
    <BarChart
      {...chartProps}
      type={type === 'stacked' ? 'stacked' : 'default'}
      maxBarWidth={48}
      barProps={{ style: POINTER_STYLE, onClick: bar => openRow(bar.originalDataIndex) }}
    />
  );
}
