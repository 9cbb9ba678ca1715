import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import type { RepeatMachine, SummaryReport, TechnicianLoad } from '../../../../../src/api/schema';
import { formatDecimal } from '../../../../../src/domain/numbers';
import {
  countOpenJobs,
  formatRate,
  formatTurnaround,
} from '../../../../../src/domain/reportFigures';
import { LocalTable, type Column } from '../../../components';
import { FigureCards } from './FigureCards';

const MACHINE_COLUMNS: Column<RepeatMachine>[] = [
  { header: 'Unit', width: 90, getValue: machine => machine.unitNumber },
  { header: 'Description', getValue: machine => machine.description },
  { header: 'Calls', format: 'number', getValue: machine => machine.callCount },
  { header: 'Last call', format: 'date', getValue: machine => machine.lastCallAt },
];

const LOAD_COLUMNS: Column<TechnicianLoad>[] = [
  { header: 'Technician', getValue: load => load.name },
  { header: 'Calls', format: 'number', getValue: load => load.callCount },
  { header: 'PM jobs', format: 'number', getValue: load => load.pmJobCount },
  { header: 'Total', format: 'number', getValue: countOpenJobs },
];

interface Props {
  report: SummaryReport;
  /** Goes between the figures and the tables. */
  children: ReactNode;
}

export function ServiceSummary({ report, children }: Props): ReactNode {
  const { completedCount, openCount, repeatMachineCount, repeatMachines, technicianLoad } = report;
  const loadCount = technicianLoad.reduce((total, load) => total + countOpenJobs(load), 0);

  return (
    <>
      <FigureCards
        figures={[
          {
            label: 'Completion rate',
            value: formatRate(report.completionRate),
            caption: `${formatDecimal(completedCount)} completed, ${formatDecimal(openCount)} open`,
          },
          {
            label: 'Median turnaround',
            value: formatTurnaround(report.medianTurnaroundMinutes),
            caption: 'From call to completion',
          },
          {
            label: 'Repeat machines',
            value: formatDecimal(repeatMachineCount),
            caption: '2 calls within 30 days',
          },
          {
            label: 'Technician load',
            value: formatDecimal(loadCount),
            caption: 'Assigned jobs open now',
          },
        ]}
      />
      {children}
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <LocalTable
          title="Repeat machines"
          columns={MACHINE_COLUMNS}
          rows={repeatMachines}
          emptyMessage="No machine had two calls within 30 days."
          footer={
            repeatMachineCount > repeatMachines.length &&
            `The ${repeatMachines.length} with the most calls, of ${formatDecimal(repeatMachineCount)}.`
          }
          getRowPath={machine => `/machines/${machine.machineId}`}
        />
        <LocalTable
          title="Load per technician"
          columns={LOAD_COLUMNS}
          rows={technicianLoad}
          emptyMessage="There are no technician accounts yet."
          getRowPath={load => `/jobs?status=open&assigneeId=${load.userId}`}
        />
      </SimpleGrid>
    </>
  );
}
