import type { ReactElement } from 'react';
import type { Machine } from '../../api/schema';
import { formatMakeModel } from '../../domain/machines';
import { formatHours } from '../../domain/numbers';
import { FieldGrid } from '../ui';

interface Props {
  machine: Machine;
}

export function MachineFields({ machine }: Props): ReactElement {
  const { serial, lastMeterHours } = machine;
  return (
    <FieldGrid
      fields={[
        { label: 'Machine', value: formatMakeModel(machine) },
        { label: 'Serial', value: serial },
        {
          label: 'Last meter',
          value: lastMeterHours === null ? null : formatHours(lastMeterHours),
        },
      ]}
    />
  );
}
