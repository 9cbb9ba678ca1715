import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Page } from '../../components';
import { InvoiceTable } from './components/InvoiceTable';

export function InvoiceListScreen(): ReactNode {
  return (
    <Page
      title="Invoices"
      actions={
        <>
          <Button component={Link} to="/invoices/credit-notes" variant="default">
            Credit notes
          </Button>
          <Button component={Link} to="/billing" leftSection={<Plus size={16} />}>
            Bill a job
          </Button>
        </>
      }
    >
      <InvoiceTable />
    </Page>
  );
}
