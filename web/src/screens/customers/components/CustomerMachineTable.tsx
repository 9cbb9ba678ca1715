import { Forklift } from 'lucide-react';
import type { ReactNode } from 'react';
import type { MachineListItem } from '../../../../../src/api/schema';
import { MACHINE_STATUS_LABELS } from '../../../../../src/domain/labels';
import { DataTable, MachineStatusBadge, type Column } from '../../../components';

const COLUMNS: Column<MachineListItem>[] = [
  { header: 'Unit', sort: 'unitNumber', getValue: machine => machine.unitNumber },
  { header: 'Description', sort: 'description', getValue: machine => machine.description },
  { header: 'Serial', sort: 'serial', getValue: machine => machine.serial },
  {
    header: 'Status',
    sort: 'status',
    getValue: machine => MACHINE_STATUS_LABELS[machine.status],
    render: machine => <MachineStatusBadge status={machine.status} />,
  },
  {
    header: 'Hours',
    sort: 'lastMeterHours',
    format: 'number',
    getValue: machine => machine.lastMeterHours,
  },
];

interface Props {
  customerId: string;
}

export function CustomerMachineTable({ customerId }: Props): ReactNode {
  return (
    <DataTable
      name="Machines"
      hasTitle
      path="/machines"
      query={{ ownerCustomerId: customerId }}
      urlPrefix="machines."
      columns={COLUMNS}
      defaultSort={{ sort: 'unitNumber', order: 'asc' }}
      getRowPath={machine => `/machines/${machine.id}`}
      emptyState={{
        icon: Forklift,
        title: 'No machines of their own',
        description: 'Choose this customer as a machine’s owner to list it here.',
      }}
    />
  );
}
