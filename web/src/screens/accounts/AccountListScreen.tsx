import { Badge, Button } from '@mantine/core';
import { Plus, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Account } from '../../../../src/api/schema';
import { ROLE_LABELS } from '../../../../src/domain/labels';
import { DataTable, Page, type Column, type Filter } from '../../components';
import { buildOptions } from '../../utils/options';
import { AccountDialogs } from './components/AccountDialogs';
import { AccountMenu } from './components/AccountMenu';
import { IDENTITY_COLUMNS } from './identityColumns';
import { useAccountDialog } from './useAccountDialog';

const STATUS_COLORS = { Active: 'green', Invited: 'yellow', Disabled: 'gray' };

const FILTERS: Filter[] = [
  {
    param: 'role',
    label: 'Role',
    options: buildOptions(ROLE_LABELS),
  },
  {
    param: 'active',
    label: 'Status',
    options: [
      { value: 'true', label: 'Active or invited' },
      { value: 'false', label: 'Disabled' },
    ],
  },
];

const COLUMNS: Column<Account>[] = [
  ...IDENTITY_COLUMNS,
  {
    header: 'Status',
    getValue: getStatusLabel,
    render: account => (
      <Badge color={STATUS_COLORS[getStatusLabel(account)]}>{getStatusLabel(account)}</Badge>
    ),
  },
  {
    header: 'Last phone sync',
    sort: 'lastSyncedAt',
    format: 'dateTime',
    visibility: 'wide',
    getValue: account => account.lastSyncedAt,
  },
  { header: 'Open jobs', format: 'number', getValue: account => account.openJobCount },
];

export function AccountListScreen(): ReactNode {
  const dialogState = useAccountDialog();
  const actionColumn: Column<Account> = {
    header: 'Actions',
    render: account => <AccountMenu account={account} onOpenDialog={dialogState.openDialog} />,
  };

  return (
    <Page
      title="Accounts"
      subtitle="Everyone who can sign in to the phone app or the office."
      actions={
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => dialogState.openDialog({ kind: 'create' })}
        >
          New account
        </Button>
      }
    >
      <DataTable
        name="Accounts"
        path="/users"
        columns={[...COLUMNS, actionColumn]}
        defaultSort={{ sort: 'name', order: 'asc' }}
        searchPlaceholder="Name or email"
        filters={FILTERS}
        emptyState={{ icon: Users, title: 'No accounts' }}
      />
      <AccountDialogs {...dialogState} />
    </Page>
  );
}

function getStatusLabel(account: Account): keyof typeof STATUS_COLORS {
  if (!account.active) {
    return 'Disabled';
  }
  return account.hasPassword ? 'Active' : 'Invited';
}
