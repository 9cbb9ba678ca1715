import type { ReactElement } from 'react';
import { FilterChip } from '../../ui';
import { useTechnicianOptions } from './useTechnicianOptions';

interface Props {
  /** Null stands for every technician. */
  value: string | null;
  onChange: (technicianId: string | null) => void;
}

export function TechnicianChip({ value, onChange }: Props): ReactElement {
  const technicianOptions = useTechnicianOptions();
  return (
    <FilterChip
      label="Technician"
      options={[{ value: null, label: 'All technicians' }, ...technicianOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
