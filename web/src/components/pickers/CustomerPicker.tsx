import type { ComboboxItem } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { CustomerDetail } from '../../../../src/api/schema';
import { useApiQuery } from '../../hooks';
import { PICKER_PAGE_SIZE, RecordPicker, type PickerProps } from './RecordPicker';

export function CustomerPicker(props: PickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const searchQuery = useApiQuery('/customers', { query: { search, pageSize: PICKER_PAGE_SIZE } });
  const { data: selected } = useApiQuery('/customers/{id}', {
    id: props.value ?? '',
    enabled: Boolean(props.value),
  });

  return (
    <RecordPicker
      placeholder="Search customers"
      {...props}
      search={search}
      searchQuery={searchQuery}
      options={searchQuery.data?.items.map(buildOption) ?? []}
      selectedOption={selected && buildOption(selected)}
      onSearch={setSearch}
    />
  );
}

function buildOption(customer: CustomerDetail): ComboboxItem {
  return { value: customer.id, label: customer.name };
}
