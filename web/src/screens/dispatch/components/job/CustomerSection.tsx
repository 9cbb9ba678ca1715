import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { Customer, ServiceCall } from '../../../../../../src/api/schema';
import { FieldGrid, RecordLink, Section } from '../../../../components';
import { LinkCustomerDialog } from '../dialogs/LinkCustomerDialog';

interface Props {
  call: ServiceCall;
  customer?: Customer;
}

export function CustomerSection({ call, customer }: Props): ReactNode {
  const [isLinking, linkDialog] = useDisclosure();
  const site = customer?.sites.find(({ id }) => id === call.customerSiteId);
  const contact =
    customer?.contacts.find(({ id }) => id === site?.contactId) ?? customer?.contacts[0];
  const fields = [
    {
      label: 'Name',
      value: customer ? (
        <RecordLink to={`/customers/${customer.id}`}>{customer.name}</RecordLink>
      ) : (
        call.customerName
      ),
    },
    { label: 'Site', value: site && `${site.name}\n${site.address}` },
    { label: 'Contact', value: contact && `${contact.name}\n${contact.phone}` },
    { label: 'Site note', value: call.siteNote },
  ];

  return (
    <Section
      title="Customer"
      actions={
        !customer && (
          <Button variant="light" size="compact-sm" onClick={linkDialog.open}>
            Link to a record
          </Button>
        )
      }
    >
      <FieldGrid
        fields={fields.filter(field => field.value).map(field => ({ ...field, isFullWidth: true }))}
      />
      {isLinking && <LinkCustomerDialog call={call} onClose={linkDialog.close} />}
    </Section>
  );
}
