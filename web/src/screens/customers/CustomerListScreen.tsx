import { Building2, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { CustomerDetail } from '../../../../src/api/schema';
import {
  DataTable,
  DialogButton,
  ImportButton,
  Page,
  type Column,
  type Filter,
} from '../../components';
import { useCompany } from '../../hooks';
import { CustomerDialog } from './components/CustomerDialog';
import { formatPaymentTerms } from './paymentTerms';

const FILTERS: Filter[] = [
  {
    param: 'isArchived',
    label: 'Status',
    defaultValue: 'false',
    options: [
      { value: 'false', label: 'Active' },
      { value: 'true', label: 'Archived' },
    ],
  },
];

export function CustomerListScreen(): ReactNode {
  const company = useCompany();
  const navigate = useNavigate();

  return (
    <Page
      title="Customers"
      actions={
        <>
          <ImportButton kind="customers" />
          <DialogButton label="New customer" variant="filled" leftSection={<Plus size={16} />}>
            {onClose => (
              <CustomerDialog onSaved={id => navigate(`/customers/${id}`)} onClose={onClose} />
            )}
          </DialogButton>
        </>
      }
    >
      <DataTable
        name="Customers"
        path="/customers"
        columns={buildColumns(company.paymentTermsDays)}
        defaultSort={{ sort: 'name', order: 'asc' }}
        searchPlaceholder="Name, contact, phone or site"
        filters={FILTERS}
        getRowPath={customer => `/customers/${customer.id}`}
        emptyState={{
          icon: Building2,
          title: 'No customers yet',
          description: 'Add a customer, or import your list from a spreadsheet.',
        }}
      />
    </Page>
  );
}

function buildColumns(companyTermsDays: number): Column<CustomerDetail>[] {
  return [
    { header: 'Name', sort: 'name', getValue: customer => customer.name },
    { header: 'Contact', getValue: customer => customer.contacts[0]?.name },
    { header: 'Phone', getValue: customer => customer.contacts[0]?.phone },
    {
      header: 'Billing email',
      sort: 'billingEmail',
      visibility: 'wide',
      getValue: customer => customer.billingEmail,
    },
    {
      header: 'Billing address',
      visibility: 'export',
      getValue: customer => customer.billingAddress,
    },
    {
      header: 'Terms',
      sort: 'paymentTermsDays',
      getValue: customer => formatPaymentTerms(customer.paymentTermsDays ?? companyTermsDays),
    },
    {
      header: 'Tax exempt',
      visibility: 'export',
      getValue: customer => (customer.isTaxExempt ? 'Yes' : 'No'),
    },
    { header: 'Open calls', format: 'number', getValue: customer => customer.openCallCount },
    { header: 'Machines', format: 'number', getValue: customer => customer.machineCount },
  ];
}
