import type { ReactNode } from 'react';
import type { CustomerDetail, CustomerSite } from '../../../../../src/api/schema';
import { LocalTable, type Column } from '../../../components';

interface Props {
  customer: CustomerDetail;
}

export function SiteTable({ customer }: Props): ReactNode {
  const columns: Column<CustomerSite>[] = [
    { header: 'Name', getValue: site => site.name },
    { header: 'Address', getValue: site => site.address },
    {
      header: 'Site contact',
      getValue: site => customer.contacts.find(contact => contact.id === site.contactId)?.name,
    },
  ];

  return (
    <LocalTable
      title="Sites"
      columns={columns}
      rows={customer.sites}
      emptyMessage="No sites yet. Choose Edit to add one."
    />
  );
}
