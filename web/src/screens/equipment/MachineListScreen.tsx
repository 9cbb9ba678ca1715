import { Forklift, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { MachineListItem } from '../../../../src/api/schema';
import { MACHINE_STATUS_LABELS } from '../../../../src/domain/labels';
import {
  CustomerPicker,
  DataTable,
  DialogButton,
  ImportButton,
  MachineStatusBadge,
  Page,
  type Column,
  type Filter,
} from '../../components';
import { useUrlParams } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { MachineDialog } from './components/MachineDialog';
import { SelectionActions } from './components/SelectionActions';

const FILTERS: Filter[] = [
  { param: 'status', label: 'Status', options: buildOptions(MACHINE_STATUS_LABELS) },
  { param: 'ownerCustomerId', label: 'Owner', input: CustomerPicker },
];

const COLUMNS: Column<MachineListItem>[] = [
  { header: 'Unit', sort: 'unitNumber', getValue: machine => machine.unitNumber },
  { header: 'Description', sort: 'description', getValue: machine => machine.description },
  { header: 'Make', sort: 'make', getValue: machine => machine.make },
  { header: 'Model', getValue: machine => machine.model },
  { header: 'Year', sort: 'year', visibility: 'wide', getValue: machine => machine.year },
  { header: 'Serial', sort: 'serial', visibility: 'wide', getValue: machine => machine.serial },
  { header: 'Owner', visibility: 'wide', getValue: machine => machine.ownerName },
  {
    header: 'Hours',
    sort: 'lastMeterHours',
    format: 'number',
    getValue: machine => machine.lastMeterHours,
  },
  {
    header: 'Read on',
    format: 'date',
    visibility: 'export',
    getValue: machine => machine.lastReadingAt,
  },
  {
    header: 'Status',
    sort: 'status',
    getValue: machine => MACHINE_STATUS_LABELS[machine.status],
    render: machine => <MachineStatusBadge status={machine.status} />,
  },
];

export function MachineListScreen(): ReactNode {
  const navigate = useNavigate();
  const { getParam } = useUrlParams();

  return (
    <Page
      title="Machines"
      subtitle="Select machines to add a PM schedule or print labels."
      actions={
        <>
          <ImportButton kind="machines" />
          <DialogButton label="New machine" variant="filled" leftSection={<Plus size={16} />}>
            {onClose => (
              <MachineDialog onCreated={id => navigate(`/machines/${id}`)} onClose={onClose} />
            )}
          </DialogButton>
        </>
      }
    >
      <DataTable
        name="Machines"
        path="/machines"
        // Retired machines appear only when the user searches or asks for them.
        query={{ excludeRetired: !getParam('search') && !getParam('status') }}
        columns={COLUMNS}
        defaultSort={{ sort: 'unitNumber', order: 'asc' }}
        searchPlaceholder="Unit, serial, make or model"
        filters={FILTERS}
        getRowPath={machine => `/machines/${machine.id}`}
        renderSelectionActions={machines => (
          <SelectionActions machineIds={machines.map(machine => machine.id)} />
        )}
        emptyState={{
          icon: Forklift,
          title: 'No machines in the fleet',
          description: 'Add a machine, or import your fleet from a spreadsheet.',
        }}
      />
    </Page>
  );
}
