import { Button, Menu, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { Machine, MachineStatus } from '../../../../../src/api/schema';
import { ActionMenu, ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { showSuccessToast } from '../../../utils/toasts';
import { NewCallButton } from '../../dispatch/components/NewCallButton';
import { LabelDialog } from './LabelDialog';
import { MachineDialog } from './MachineDialog';

interface Props {
  machine: Machine;
}

export function MachineActions({ machine }: Props): ReactNode {
  const [dialog, setDialog] = useState<'edit' | 'label' | 'retire' | null>(null);
  const updateMachine = useOperation('updateMachine');
  const isRetired = machine.status === 'retired';
  const closeDialog = (): void => setDialog(null);

  async function setStatus(status: MachineStatus, successMessage: string): Promise<void> {
    const changes = await updateMachine.trySend({ machineId: machine.id, status });
    if (changes?.machines[0].status === status) {
      showSuccessToast(successMessage);
    } else if (changes) {
      notifications.show({
        color: 'yellow',
        message: 'An open call marks this machine down. Complete or edit that call first.',
      });
    }
  }

  return (
    <>
      <ActionMenu label="More actions" variant="default" size="input-sm">
        <Menu.Item onClick={() => setDialog('label')}>Print label</Menu.Item>
        {machine.status === 'in_service' ? (
          <Menu.Item onClick={() => setStatus('down', 'Machine marked down')}>
            Mark as down
          </Menu.Item>
        ) : (
          <Menu.Item onClick={() => setStatus('in_service', 'Machine is back in service')}>
            Return to service
          </Menu.Item>
        )}
        {!isRetired && (
          <Menu.Item color="red" onClick={() => setDialog('retire')}>
            Retire
          </Menu.Item>
        )}
      </ActionMenu>
      <Button
        variant="default"
        leftSection={<Pencil size={16} />}
        onClick={() => setDialog('edit')}
      >
        Edit
      </Button>
      {!isRetired && <NewCallButton initialValues={{ machineId: machine.id }} />}
      {dialog === 'edit' && <MachineDialog machine={machine} onClose={closeDialog} />}
      {dialog === 'label' && <LabelDialog machineIds={[machine.id]} onClose={closeDialog} />}
      {dialog === 'retire' && (
        <ConfirmationDialog
          title={`Retire ${machine.unitNumber}?`}
          submitLabel="Retire machine"
          isDestructive
          onSubmit={() =>
            updateMachine.send(
              { machineId: machine.id, status: 'retired' },
              { successMessage: 'Machine retired' },
            )
          }
          onClose={closeDialog}
        >
          <Text>
            Its unstarted PM jobs are cancelled, and it gets no new ones. Its calls and history are
            kept, and you can return it to service later.
          </Text>
        </ConfirmationDialog>
      )}
    </>
  );
}
