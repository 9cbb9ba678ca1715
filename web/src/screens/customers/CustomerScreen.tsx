import { Badge, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { Page, QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { CustomerAccount } from '../billing/components/CustomerAccount';
import { JobTable } from '../dispatch/components/JobTable';
import { BillingSection } from './components/BillingSection';
import { ContactTable } from './components/ContactTable';
import { CustomerActions } from './components/CustomerActions';
import { CustomerMachineTable } from './components/CustomerMachineTable';
import { SiteTable } from './components/SiteTable';

export function CustomerScreen(): ReactNode {
  const { id } = useParams();
  const customerQuery = useApiQuery('/customers/{id}', { id });

  return (
    <QueryView query={customerQuery}>
      {customer => (
        <Page
          title={customer.name}
          parent={{ label: 'Customers', path: '/customers' }}
          badges={customer.isArchived && <Badge color="yellow">Archived</Badge>}
          actions={<CustomerActions customer={customer} />}
        >
          <BillingSection customer={customer} />
          <SimpleGrid cols={{ base: 1, lg: 2 }}>
            <ContactTable contacts={customer.contacts} />
            <SiteTable customer={customer} />
          </SimpleGrid>
          <JobTable title="Calls" query={{ customerId: customer.id }} />
          <CustomerMachineTable customerId={customer.id} />
          <CustomerAccount customerId={customer.id} />
        </Page>
      )}
    </QueryView>
  );
}
