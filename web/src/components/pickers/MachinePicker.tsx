import type { ComboboxItem } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Machine } from '../../../../src/api/schema';
import { useApiQuery } from '../../hooks';
import { PICKER_PAGE_SIZE, RecordPicker, type PickerProps } from './RecordPicker';

export function MachinePicker(props: PickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const searchQuery = useApiQuery('/machines', {
    query: { search, excludeRetired: true, pageSize: PICKER_PAGE_SIZE },
  });
  const { data: selected } = useApiQuery('/machines/{id}', {
    id: props.value ?? '',
    enabled: Boolean(props.value),
  });

  return (
    <RecordPicker
      placeholder="Unit number or serial"
      {...props}
      search={search}
      searchQuery={searchQuery}
      options={searchQuery.data?.items.map(buildOption) ?? []}
      selectedOption={selected && buildOption(selected.machine)}
      onSearch={setSearch}
    />
  );
}

function buildOption(machine: Pick<Machine, 'id' | 'unitNumber' | 'description'>): ComboboxItem {
  return {
    value: machine.id,
    label: [machine.unitNumber, machine.description].filter(Boolean).join(' · '),
  };
}
