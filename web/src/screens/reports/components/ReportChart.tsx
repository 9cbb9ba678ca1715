import { BarChart, LineChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { MouseHandlerDataParam } from 'recharts';
import { formatCell, type Column } from '../../../components/table/columns';
import { useFormatters } from '../../../hooks';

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

  function openRow({ activeIndex }: MouseHandlerDataParam): void {
    const row = rows[Number(activeIndex ?? -1)];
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
    valueFormatter: formatValue,
    yAxisProps: {
      width: 'auto' as const,
      allowDecimals: false,
      niceTicks: 'snap125' as const,
      tickFormatter: (value: number) => formatValue(value).replace(/\.00$/, ''),
    },
  };
  const clickProps = { onClick: openRow, style: { cursor: 'pointer' } };

  return type === 'line' ? (
    <LineChart
      {...chartProps}
      curveType="linear"
      xAxisProps={{ padding: { left: 16, right: 16 } }}
      lineChartProps={clickProps}
    />
  ) : (
    <BarChart
      {...chartProps}
      type={type === 'stacked' ? 'stacked' : 'default'}
      maxBarWidth={48}
      barChartProps={clickProps}
    />
  );
}
