import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import type { Customer } from '../../../api/schema';
import { FormSelectField, FormTextField, SuggestionList } from '../../../components/ui';
import { findCustomerByName, searchCustomers } from '../../../domain/customers';
import { useCustomer, useCustomers } from '../../../hooks';
import type { CallValues } from '../callForm';

interface Props {
  form: UseFormReturn<CallValues>;
}

/** Takes free text, and links the call to a customer record when one is chosen or named exactly. */
export function CustomerFields({ form }: Props): ReactElement {
  const { control, setValue } = form;
  const [customerName, customerId] = useWatch({ control, name: ['customerName', 'customerId'] });
  const customers = useCustomers();
  const sites = useCustomer(customerId)?.sites ?? [];

  function linkCustomer(customer: Customer | undefined): void {
    setValue('customerId', customer?.id ?? null);
    setValue('customerSiteId', null);
  }

  function selectCustomer(customer: Customer): void {
    setValue('customerName', customer.name, { shouldDirty: true, shouldValidate: true });
    linkCustomer(customer);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="customerName"
        label="Customer"
        limits={fieldLimits.CreateCallPayload.customerName}
        requiredMessage="Enter the customer’s name."
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={text => linkCustomer(findCustomerByName(customers, text))}
      />
      {customerId === null && customerName.trim() !== '' && (
        <SuggestionList
          items={searchCustomers(customers, customerName)}
          describeItem={customer => ({ label: customer.name })}
          onSelect={selectCustomer}
        />
      )}
      {sites.length > 0 && (
        <FormSelectField
          control={control}
          name="customerSiteId"
          label="Site"
          options={[
            { value: null, label: 'No site' },
            ...sites.map(site => ({ value: site.id, label: site.name, description: site.address })),
          ]}
        />
      )}
    </>
  );
}
