import { Autocomplete, Badge } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../../src/api/fieldLimits';
import { PICKER_PAGE_SIZE } from '../../../../components';
import { useApiQuery } from '../../../../hooks';
import type { CallValues } from '../../callValues';

const SEARCH_DELAY_MS = 150;

interface Props {
  form: UseFormReturnType<CallValues>;
}

/** Takes any name, and links the call to the customer record when the name is a suggested one. */
export function CustomerNameInput({ form }: Props): ReactNode {
  const { customerName, customerId } = form.values;
  const [search] = useDebouncedValue(customerName, SEARCH_DELAY_MS);
  const { data } = useApiQuery('/customers', {
    query: { search, pageSize: PICKER_PAGE_SIZE },
    keepsPreviousData: true,
  });
  const customers = data?.items ?? [];

  function linkCustomer(name: string): void {
    const matchId =
      customers.find(customer => customer.name.toLowerCase() === name.trim().toLowerCase())?.id ??
      null;
    if (matchId !== customerId) {
      form.setFieldValue('customerId', matchId);
      form.setFieldValue('customerSiteId', null);
    }
  }

  function handleChange(name: string): void {
    form.setFieldValue('customerName', name);
    linkCustomer(name);
  }

  return (
    <Autocomplete
      label="Customer"
      placeholder="Choose a customer or type a name"
      required
      openOnFocus={false}
      maxLength={fieldLimits.CreateCallPayload.customerName.maxLength}
      data={customers.map(customer => customer.name)}
      filter={({ options }) => options}
      rightSectionWidth={104}
      rightSectionPointerEvents="none"
      rightSection={
        customerName && (
          <Badge color={customerId ? 'green' : 'gray'} ml="auto" mr={6}>
            {customerId ? 'On file' : 'Name only'}
          </Badge>
        )
      }
      {...form.getInputProps('customerName')}
      onChange={handleChange}
      onOptionSubmit={linkCustomer}
      // A pasted name is complete before its suggestions arrive.
      onBlur={customerId ? undefined : () => linkCustomer(customerName)}
    />
  );
}
