import { Button } from '@mantine/core';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import type { CustomerDetail } from '../../../../../src/api/schema';
import { DialogButton } from '../../../components';
import { useOperation } from '../../../hooks';
import { NewCallButton } from '../../dispatch/components/NewCallButton';
import { CustomerDialog } from './CustomerDialog';

interface Props {
  customer: CustomerDetail;
}

export function CustomerActions({ customer }: Props): ReactNode {
  const archiveCustomer = useOperation('archiveCustomer');

  function toggleArchived(): void {
    archiveCustomer.trySend(
      { customerId: customer.id, isArchived: !customer.isArchived },
      {
        successMessage: customer.isArchived
          ? 'Customer restored'
          : 'Customer archived. Their calls and invoices are kept.',
      },
    );
  }

  return (
    <>
      <Button variant="default" loading={archiveCustomer.isPending} onClick={toggleArchived}>
        {customer.isArchived ? 'Restore' : 'Archive'}
      </Button>
      <DialogButton label="Edit" leftSection={<Pencil size={16} />}>
        {onClose => <CustomerDialog customer={customer} onClose={onClose} />}
      </DialogButton>
      {!customer.isArchived && (
        <NewCallButton initialValues={{ customerId: customer.id, customerName: customer.name }} />
      )}
    </>
  );
}
