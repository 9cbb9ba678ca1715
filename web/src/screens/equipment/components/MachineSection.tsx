import type { ReactNode } from 'react';
import type { Machine } from '../../../../../src/api/schema';
import { FieldGrid, RecordLink, Section } from '../../../components';

interface Props {
  machine: Machine;
  ownerName: string;
}

export function MachineSection({ machine, ownerName }: Props): ReactNode {
  const owner = machine.ownerCustomerId ? (
    <RecordLink to={`/customers/${machine.ownerCustomerId}`}>{ownerName}</RecordLink>
  ) : (
    'Own fleet'
  );

  return (
    <Section title="Details">
      <FieldGrid
        fields={[
          { label: 'Make', value: machine.make },
          { label: 'Model', value: machine.model },
          { label: 'Year', value: machine.year },
          { label: 'Serial', value: machine.serial },
          { label: 'Owner', value: owner },
        ]}
      />
    </Section>
  );
}
