import type { ReactElement } from 'react';
import type { MachineStatus } from '../../../api/schema';
import { ScanButton } from '../../../components/scanner/ScanButton';
import { FilterChip, SearchRow, WrapRow, type Option } from '../../../components/ui';
import { MACHINE_STATUS_LABELS } from '../../../domain/labels';
import type { MachineFilters } from '../filters';

const STATUSES: MachineStatus[] = ['in_service', 'down', 'retired'];

const STATUS_OPTIONS: Option<MachineFilters['status']>[] = [
  { value: null, label: 'Current fleet' },
  ...STATUSES.map(status => ({ value: status, label: MACHINE_STATUS_LABELS[status] })),
];

const OWNER_OPTIONS: Option<MachineFilters['owner']>[] = [
  { value: null, label: 'All owners' },
  { value: 'shop', label: 'Shop' },
  { value: 'customer', label: 'Customers' },
];

interface Props {
  filters: MachineFilters;
  onChange: (filters: MachineFilters) => void;
  onScan: (code: string) => void;
}

export function MachineFilterBar({ filters, onChange, onScan }: Props): ReactElement {
  return (
    <>
      <SearchRow
        placeholder="Unit, serial, make, model"
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
        trailing={<ScanButton label="Scan label" onScan={onScan} isFilled />}
      />
      <WrapRow>
        <FilterChip
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={status => onChange({ ...filters, status })}
        />
        <FilterChip
          label="Owner"
          options={OWNER_OPTIONS}
          value={filters.owner}
          onChange={owner => onChange({ ...filters, owner })}
        />
      </WrapRow>
    </>
  );
}
