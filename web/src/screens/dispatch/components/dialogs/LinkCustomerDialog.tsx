import { Checkbox } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { ServiceCall } from '../../../../../../src/api/schema';
import { CustomerPicker, FormDialog } from '../../../../components';
import { useNewId, useOperation } from '../../../../hooks';
import { UserText } from '../UserText';
import { SitePicker } from './SitePicker';

interface LinkValues {
  customerId: string | null;
  customerSiteId: string | null;
  isNewCustomer: boolean;
}

interface Props {
  call: ServiceCall;
  onClose(): void;
}

export function LinkCustomerDialog({ call, onClose }: Props): ReactNode {
  const newCustomerId = useNewId();
  const saveCustomer = useOperation('saveCustomer');
  const updateCall = useOperation('updateCall');
  const form = useForm<LinkValues>({
    initialValues: { customerId: null, customerSiteId: null, isNewCustomer: false },
  });
  form.watch('customerId', () => form.setFieldValue('customerSiteId', null));

  async function submitLink({ isNewCustomer, ...selection }: LinkValues): Promise<void> {
    if (isNewCustomer) {
      await saveCustomer.send({ id: newCustomerId, name: call.customerName });
    }
    await updateCall.send(
      { jobId: call.id, ...(isNewCustomer ? { customerId: newCustomerId } : selection) },
      { successMessage: 'Customer linked' },
    );
  }

  return (
    <FormDialog
      title="Link to a customer"
      submitLabel="Link customer"
      form={form}
      onSubmit={submitLink}
      onClose={onClose}
    >
      <UserText>
        This call was taken for <b>{call.customerName}</b>.
      </UserText>
      {!form.values.isNewCustomer && (
        <>
          <CustomerPicker
            label="Customer"
            required
            data-autofocus
            {...form.getInputProps('customerId')}
          />
          <SitePicker
            customerId={form.values.customerId}
            {...form.getInputProps('customerSiteId')}
          />
        </>
      )}
      <Checkbox
        label="Add this name as a new customer"
        {...form.getInputProps('isNewCustomer', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
