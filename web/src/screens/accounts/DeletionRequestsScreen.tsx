import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Account } from '../../../../src/api/schema';
import { DataTable, Page, type Column } from '../../components';
import { AccountDialogs } from './components/AccountDialogs';
import { DeletionRequestActions } from './components/DeletionRequestActions';
import { IDENTITY_COLUMNS } from './identityColumns';
import { useAccountDialog } from './useAccountDialog';

export function DeletionRequestsScreen(): ReactNode {
  const dialogState = useAccountDialog();
  const columns: Column<Account>[] = [
    ...IDENTITY_COLUMNS,
    {
      header: 'Requested',
      sort: 'deletionRequestedAt',
      format: 'date',
      getValue: account => account.deletionRequestedAt,
    },
    {
      header: 'Actions',
      render: account => (
        <DeletionRequestActions account={account} onOpenDialog={dialogState.openDialog} />
      ),
    },
  ];

  return (
    <Page
      title="Deletion requests"
      subtitle="People who have asked for their personal data to be deleted."
    >
      <DataTable
        name="Deletion requests"
        path="/users"
        query={{ hasDeletionRequest: true }}
        columns={columns}
        defaultSort={{ sort: 'deletionRequestedAt', order: 'asc' }}
        searchPlaceholder="Name or email"
        emptyState={{
          icon: ShieldCheck,
          title: 'No deletion requests',
          description: 'A request made from Settings in the phone app appears here.',
        }}
      />
      <AccountDialogs {...dialogState} />
    </Page>
  );
}
