import type { ReactNode } from 'react';
import type { CustomerContact } from '../../../../../src/api/schema';
import { LocalTable, type Column } from '../../../components';

const COLUMNS: Column<CustomerContact>[] = [
  { header: 'Name', getValue: contact => contact.name },
  { header: 'Phone', getValue: contact => contact.phone },
  { header: 'Email', getValue: contact => contact.email },
];

interface Props {
  contacts: CustomerContact[];
}

export function ContactTable({ contacts }: Props): ReactNode {
  return (
    <LocalTable
      title="Contacts"
      columns={COLUMNS}
      rows={contacts}
      emptyMessage="No contacts yet. Choose Edit to add one."
    />
  );
}
