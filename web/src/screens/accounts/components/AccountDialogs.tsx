import type { ReactNode } from 'react';
import type { Account, PasswordLink } from '../../../../../src/api/schema';
import type { AccountDialogState } from '../useAccountDialog';
import { CopyLinkDialog } from './CopyLinkDialog';
import { DeleteDataDialog } from './DeleteDataDialog';
import { DisableAccountDialog } from './DisableAccountDialog';
import { DismissRequestDialog } from './DismissRequestDialog';
import { EditAccountDialog } from './EditAccountDialog';
import { IssueLinkDialog } from './IssueLinkDialog';
import { NewAccountDialog } from './NewAccountDialog';
import { ReassignWorkDialog } from './ReassignWorkDialog';

export function AccountDialogs({ dialog, openDialog, closeDialog }: AccountDialogState): ReactNode {
  function showLink(account: Account, link: PasswordLink): void {
    openDialog({ kind: 'copyLink', account, link });
  }

  function offerReassignment(account: Account): void {
    if (account.openJobCount > 0) {
      openDialog({ kind: 'reassign', account });
    }
  }

  if (dialog === null) {
    return null;
  }
  if (dialog.kind === 'create') {
    return <NewAccountDialog onInvited={showLink} onClose={closeDialog} />;
  }
  const props = { account: dialog.account, onClose: closeDialog };
  switch (dialog.kind) {
    case 'edit':
      return <EditAccountDialog {...props} />;
    case 'issueLink':
      return <IssueLinkDialog {...props} onIssued={showLink} />;
    case 'copyLink':
      return <CopyLinkDialog {...props} link={dialog.link} />;
    case 'disable':
      return <DisableAccountDialog {...props} onDisabled={offerReassignment} />;
    case 'reassign':
      return <ReassignWorkDialog {...props} />;
    case 'delete':
      return <DeleteDataDialog {...props} onDeleted={offerReassignment} />;
    case 'dismissRequest':
      return <DismissRequestDialog {...props} />;
  }
}
