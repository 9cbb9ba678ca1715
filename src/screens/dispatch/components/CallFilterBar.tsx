import type { ReactElement } from 'react';
import type { JobStatus } from '../../../api/schema';
import { TechnicianChip } from '../../../components/jobs';
import { FilterChip, SearchRow, WrapRow, type Option } from '../../../components/ui';
import { JOB_STATUS_LABELS } from '../../../domain/labels';
import type { CallFilters } from '../filters';

const OPEN_STATUSES: JobStatus[] = ['new', 'assigned', 'in_progress', 'on_hold'];
const STATUS_OPTIONS: Option<JobStatus | null>[] = [
  { value: null, label: 'All statuses' },
  ...OPEN_STATUSES.map(status => ({ value: status, label: JOB_STATUS_LABELS[status] })),
];

interface Props {
  filters: CallFilters;
  onChange: (filters: CallFilters) => void;
}

export function CallFilterBar({ filters, onChange }: Props): ReactElement {
  return (
    <>
      <SearchRow
        placeholder="Call, unit or customer"
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <WrapRow>
        <TechnicianChip
          value={filters.technicianId}
          onChange={technicianId => onChange({ ...filters, technicianId })}
        />
        <FilterChip
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={status => onChange({ ...filters, status })}
        />
      </WrapRow>
    </>
  );
}
