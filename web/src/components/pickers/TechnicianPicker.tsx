import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUsers } from '../../hooks';
import type { PickerProps } from './RecordPicker';

const MAX_VISIBLE_OPTIONS = 100;

/** Offers the active technicians, and the selected user even when they are no longer one. */
export function TechnicianPicker(props: PickerProps): ReactNode {
  const options = useUsers()
    .users.filter(user => (user.active && user.role === 'technician') || user.id === props.value)
    .map(user => ({ value: user.id, label: user.name }));

  return (
    <Select
      searchable
      openOnFocus={false}
      clearable={!props.required}
      placeholder="Choose a technician"
      nothingFoundMessage="No technicians found"
      limit={MAX_VISIBLE_OPTIONS}
      {...props}
      data={options}
    />
  );
}
