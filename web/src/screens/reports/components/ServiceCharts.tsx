import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ServicePeriod } from '../../../../../src/api/schema';
import { convertToHours, convertToPercent } from '../reportColumns';
import { TrendSection } from './TrendSection';

interface Props {
  periods: ServicePeriod[];
}

export function ServiceCharts({ periods }: Props): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, lg: 2 }}>
      <TrendSection
        title="Completion rate over time"
        type="line"
        periods={periods}
        columns={[
          { header: 'Completed', format: 'number', getValue: period => period.completedCount },
          { header: 'Open', format: 'number', getValue: period => period.openCount },
          {
            header: 'Rate',
            format: 'percent',
            color: 'blue',
            getValue: period => convertToPercent(period.completionRate),
          },
        ]}
      />
      <TrendSection
        title="Turnaround over time"
        type="line"
        periods={periods}
        columns={[
          {
            header: 'Median hours',
            format: 'hours',
            color: 'blue',
            getValue: period => convertToHours(period.medianTurnaroundMinutes),
          },
        ]}
      />
      <TrendSection
        title="Repeat machines over time"
        periods={periods}
        columns={[
          {
            header: 'Repeat machines',
            format: 'number',
            color: 'yellow.4',
            getValue: period => period.repeatMachineCount,
          },
        ]}
      />
      <TrendSection
        title="Load over time"
        periods={periods}
        columns={[
          {
            header: 'Open at end of period',
            format: 'number',
            color: 'blue',
            getValue: period => period.loadCount,
          },
        ]}
      />
    </SimpleGrid>
  );
}
