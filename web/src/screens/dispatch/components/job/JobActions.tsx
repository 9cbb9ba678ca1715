import { Button, Menu } from '@mantine/core';
import { Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import type { JobDetail } from '../../../../../../src/api/schema';
import { isJobOpen } from '../../../../../../src/domain/jobs';
import { ActionMenu } from '../../../../components';
import { useOperation } from '../../../../hooks';
import { AssignDialog } from '../dialogs/AssignDialog';
import { CancelDialog } from '../dialogs/CancelDialog';
import { CompleteDialog } from '../dialogs/CompleteDialog';
import { DamageDialog } from '../dialogs/DamageDialog';
import { EditCallDialog } from '../dialogs/EditCallDialog';
import { HoldDialog } from '../dialogs/HoldDialog';

type DialogName = 'assign' | 'edit' | 'hold' | 'complete' | 'damage' | 'cancel';

interface Props {
  detail: JobDetail;
}

export function JobActions({ detail: { summary: job, call, isInvoiced } }: Props): ReactNode {
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const resumeCall = useOperation('resumeCall');
  const reopenCall = useOperation('reopenCall');
  const isOpen = isJobOpen(job);
  const closeDialog = (): void => setDialogName(null);

  return (
    <>
      <ActionMenu label="More" isLabelVisible>
        {call?.status === 'in_progress' && (
          <Menu.Item onClick={() => setDialogName('hold')}>Put on hold</Menu.Item>
        )}
        {call && isOpen && (
          <Menu.Item onClick={() => setDialogName('complete')}>Complete call</Menu.Item>
        )}
        {call && (
          <Menu.Item onClick={() => setDialogName('damage')}>
            {call.damageFlag ? 'Edit damage note' : 'Flag customer damage'}
          </Menu.Item>
        )}
        <Menu.Item component={Link} to={`/machines/${job.machineId}`}>
          Machine history
        </Menu.Item>
        {isOpen && (
          <Menu.Item color="red" onClick={() => setDialogName('cancel')}>
            Cancel job
          </Menu.Item>
        )}
      </ActionMenu>
      {call?.status === 'on_hold' && (
        <Button
          variant="default"
          loading={resumeCall.isPending}
          onClick={() =>
            resumeCall.trySend(
              { jobId: job.id },
              { baseVersion: job.version, successMessage: 'Call resumed' },
            )
          }
        >
          Resume
        </Button>
      )}
      {call && !isOpen && !isInvoiced && (
        <Button
          variant="default"
          loading={reopenCall.isPending}
          onClick={() =>
            reopenCall.trySend(
              { jobId: job.id },
              { baseVersion: job.version, successMessage: 'Call reopened' },
            )
          }
        >
          Reopen
        </Button>
      )}
      {call && (
        <Button
          variant="default"
          leftSection={<Pencil size={16} />}
          onClick={() => setDialogName('edit')}
        >
          Edit
        </Button>
      )}
      {isOpen && (
        <Button onClick={() => setDialogName('assign')}>
          {job.assigneeId ? 'Reassign' : 'Assign'}
        </Button>
      )}

      {dialogName === 'assign' && <AssignDialog job={job} onClose={closeDialog} />}
      {dialogName === 'hold' && <HoldDialog job={job} onClose={closeDialog} />}
      {dialogName === 'cancel' && <CancelDialog job={job} onClose={closeDialog} />}
      {dialogName === 'edit' && call && <EditCallDialog call={call} onClose={closeDialog} />}
      {dialogName === 'complete' && call && <CompleteDialog call={call} onClose={closeDialog} />}
      {dialogName === 'damage' && call && <DamageDialog call={call} onClose={closeDialog} />}
    </>
  );
}
