import type { Account } from '../../../../src/api/schema';
import { ROLE_LABELS } from '../../../../src/domain/labels';
import type { Column } from '../../components';
import { EmailAddress } from '../../components';

export const IDENTITY_COLUMNS: Column<Account>[] = [
  {
    header: 'Name',
    sort: 'name',
    getValue: account => account.name,
    render: account => <b>{account.name}</b>,
  },
  {
    header: 'Email',
    sort: 'email',
    getValue: account => account.email,
    render: account => <EmailAddress email={account.email} />,
  },
  { header: 'Role', sort: 'role', getValue: account => ROLE_LABELS[account.role] },
];
