import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PickerProps } from '../../../../components';
import { useApiQuery } from '../../../../hooks';

interface Props extends PickerProps {
  customerId: string | null;
}

export function SitePicker({ customerId, ...selectProps }: Props): ReactNode {
  const { data: customer } = useApiQuery('/customers/{id}', {
    id: customerId ?? '',
    enabled: customerId !== null,
  });
  const options = (customer?.sites ?? []).map(site => ({
    value: site.id,
    label: [site.name, site.address].filter(Boolean).join(' · '),
  }));
  const hasSites = options.length > 0;

  return (
    <Select
      label="Site"
      placeholder={hasSites ? 'Choose a site' : 'No sites on file'}
      disabled={!hasSites}
      clearable
      data={options}
      {...selectProps}
    />
  );
}
