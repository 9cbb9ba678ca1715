import type { ReactNode } from 'react';
import type { JobDetail } from '../../../../../../src/api/schema';
import { formatMakeModel } from '../../../../../../src/domain/machines';
import { formatHours } from '../../../../../../src/domain/numbers';
import { FieldGrid, MachineStatusBadge, RecordLink, Section } from '../../../../components';
import { getJobRecord } from '../../jobDetail';

interface Props {
  detail: JobDetail;
}

export function MachineSection({ detail }: Props): ReactNode {
  const { machine, pmJob } = detail;
  const readings = getJobRecord(detail).readings.map(reading => formatHours(reading.hours));

  return (
    <Section title="Machine" actions={<MachineStatusBadge status={machine.status} />}>
      <FieldGrid
        fields={[
          {
            label: 'Unit',
            value: <RecordLink to={`/machines/${machine.id}`}>{machine.unitNumber}</RecordLink>,
          },
          { label: 'Serial', value: machine.serial },
          { label: 'Make and model', value: formatMakeModel(machine) },
          {
            label: 'Last meter',
            value: machine.lastMeterHours !== null && formatHours(machine.lastMeterHours),
          },
          {
            label: 'Read on this job',
            value: readings.join(', ') || (pmJob?.isMeterUnreadable && 'Unreadable'),
          },
        ]}
      />
    </Section>
  );
}
