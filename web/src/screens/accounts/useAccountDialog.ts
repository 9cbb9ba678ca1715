import { useState } from 'react';
import type { Account, PasswordLink } from '../../../../src/api/schema';

export type AccountAction =
  'edit' | 'issueLink' | 'disable' | 'reassign' | 'delete' | 'dismissRequest';

export type AccountDialog =
  | { kind: 'create' }
  | { kind: AccountAction; account: Account }
  | { kind: 'copyLink'; account: Account; link: PasswordLink };

export interface AccountDialogState {
  dialog: AccountDialog | null;
  openDialog(dialog: AccountDialog): void;
  closeDialog(): void;
}

/** Holds the open dialog above the table, because an action can filter its own row out of the list. */
export function useAccountDialog(): AccountDialogState {
  const [dialog, setDialog] = useState<AccountDialog | null>(null);
  return {
    dialog,
    openDialog: setDialog,
    // A form closes after it submits, which must not close the dialog that its submission opened.
    closeDialog: () => setDialog(current => (current === dialog ? null : current)),
  };
}
