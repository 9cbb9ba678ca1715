import { LineChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import type { ReactNode } from 'react';
import type { MeterReading } from '../../../../../src/api/schema';
import { formatHours } from '../../../../../src/domain/numbers';
import { useFormatters } from '../../../hooks';

interface Props {
  /** Newest first. */
  readings: MeterReading[];
}

export function MeterChart({ readings }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const formatTime = (time: unknown): string => formatDate(new Date(Number(time)).toISOString());
  const validReadings = readings.filter(reading => !reading.isVoided).reverse();
  if (validReadings.length < 2) {
    return null;
  }
  const points = validReadings.flatMap(({ takenAt, hours, replacedMeterHours }) => {
    // The null ends the old meter's line.
    const values = replacedMeterHours === null ? [hours] : [replacedMeterHours, null, hours];
    return values.map(value => ({ time: Date.parse(takenAt), hours: value }));
  });

  return (
    <LineChart
      role="img"
      aria-label={`Chart of the last ${validReadings.length} meter readings`}
      accessibilityLayer={false}
      h={150}
      mt="md"
      data={points}
      dataKey="time"
      series={[{ name: 'hours', label: 'Reading', color: 'blue' }]}
      curveType="linear"
      connectNulls={false}
      dotProps={{ r: 2 }}
      gridProps={{ syncWithTicks: true }}
      valueFormatter={formatHours}
      xAxisProps={{
        type: 'number',
        domain: ['dataMin', 'dataMax'],
        tickFormatter: formatTime,
        padding: { left: 8, right: 8 },
      }}
      yAxisProps={{
        domain: ['auto', 'auto'],
        niceTicks: 'snap125',
        width: 64,
        padding: { top: 8 },
      }}
      // The label is undefined while no point is active.
      tooltipProps={{ labelFormatter: time => time && formatTime(time) }}
    />
  );
}
