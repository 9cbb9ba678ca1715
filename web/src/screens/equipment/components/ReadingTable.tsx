import { Text } from '@mantine/core';
import { Gauge } from 'lucide-react';
import type { ReactNode } from 'react';
import type { MeterReading } from '../../../../../src/api/schema';
import { formatDecimal, formatHours } from '../../../../../src/domain/numbers';
import { DataTable, RecordLink, type Column } from '../../../components';
import { useUsers } from '../../../hooks';
import { VoidReadingButton } from './VoidReadingButton';

interface Props {
  machineId: string;
}

export function ReadingTable({ machineId }: Props): ReactNode {
  const { getUserName } = useUsers();
  const columns: Column<MeterReading>[] = [
    { header: 'Taken', format: 'dateTime', width: 200, getValue: reading => reading.takenAt },
    {
      header: 'Hours',
      format: 'number',
      width: 90,
      getValue: reading => reading.hours,
      render: ({ hours, isVoided }) => (
        <Text span inherit td={isVoided ? 'line-through' : undefined}>
          {formatDecimal(hours)}
        </Text>
      ),
    },
    { header: 'Read by', getValue: reading => getUserName(reading.byUserId) },
    {
      header: 'Note',
      getValue: describeReading,
      render: reading =>
        reading.sourceJobId ? (
          <RecordLink to={`/jobs/${reading.sourceJobId}`}>{describeReading(reading)}</RecordLink>
        ) : (
          describeReading(reading)
        ),
    },
    {
      header: 'Actions',
      render: reading => !reading.isVoided && <VoidReadingButton reading={reading} />,
    },
  ];

  return (
    <DataTable
      name="Meter readings"
      hasTitle
      path="/readings"
      query={{ machineId }}
      urlPrefix="readings."
      columns={columns}
      emptyState={{
        icon: Gauge,
        title: 'No readings yet',
        description: 'Readings from technicians and the office appear here.',
      }}
    />
  );
}

function describeReading({ isVoided, replacedMeterHours, sourceJobId }: MeterReading): string {
  return [
    isVoided && 'Voided',
    replacedMeterHours !== null &&
      `New meter; the old one ended at ${formatHours(replacedMeterHours)}`,
    sourceJobId && 'Read on a job',
  ]
    .filter(Boolean)
    .join(' · ');
}
