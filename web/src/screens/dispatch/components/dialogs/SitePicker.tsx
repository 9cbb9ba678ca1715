import { Select } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PickerProps } from '../../../../components';
import { useApiQuery } from '../../../../hooks';

interface Props extends PickerProps {
  customerId: string | null;
}

/** Renders nothing for a customer without sites. */
export function SitePicker({ customerId, ...selectProps }: Props): ReactNode {
  const { data: customer } = useApiQuery('/customers/{id}', {
    id: customerId ?? '',
    enabled: customerId !== null,
  });
  const options = (customer?.sites ?? []).map(site => ({
    value: site.id,
    label: [site.name, site.address].filter(Boolean).join(' · '),
  }));

  return (
    options.length > 0 && (
      <Select label="Site" placeholder="Choose a site" clearable data={options} {...selectProps} />
    )
  );
}
