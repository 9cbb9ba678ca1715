import { Checkbox, Divider, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { CustomerDetail } from '../../../../../src/api/schema';
import { DecimalInput, FormDialog } from '../../../components';
import { useCompany, useNewId, useRecordSave } from '../../../hooks';
import { buildBlankCustomer, getCustomerValues, type CustomerValues } from '../customerValues';
import { formatPaymentTerms } from '../paymentTerms';
import { ContactFields } from './ContactFields';
import { SiteFields } from './SiteFields';

interface Props {
  /** Omit it to create a customer. */
  customer?: CustomerDetail;
  onSaved?(customerId: string): void;
  onClose(): void;
}

export function CustomerDialog({ customer, onSaved, onClose }: Props): ReactNode {
  const company = useCompany();
  const newId = useNewId();
  const saveCustomer = useRecordSave('saveCustomer', customer?.version, 'Customer saved');
  const form = useForm<CustomerValues>({
    initialValues: customer ? getCustomerValues(customer) : buildBlankCustomer(newId),
  });

  async function submitCustomer(values: CustomerValues): Promise<void> {
    await saveCustomer(values);
    onSaved?.(values.id);
  }

  return (
    <FormDialog
      title={customer ? 'Edit customer' : 'New customer'}
      size="xl"
      submitLabel="Save customer"
      form={form}
      onSubmit={submitCustomer}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
        <TextInput label="Billing email" type="email" {...form.getInputProps('billingEmail')} />
        <Textarea label="Billing address" {...form.getInputProps('billingAddress')} />
        <Stack gap="sm">
          <DecimalInput
            label="Payment terms in days"
            placeholder={`Company default: ${formatPaymentTerms(company.paymentTermsDays)}`}
            maxFractionDigits={0}
            max={fieldLimits.SaveCustomerPayload.paymentTermsDays.maximum}
            {...form.getInputProps('paymentTermsDays')}
          />
          <Checkbox
            label="Tax exempt"
            {...form.getInputProps('isTaxExempt', { type: 'checkbox' })}
          />
        </Stack>
      </SimpleGrid>
      <Divider />
      <ContactFields form={form} />
      <Divider />
      <SiteFields form={form} />
    </FormDialog>
  );
}
