import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { ActionBar, Button, useRunAction } from '../../../components/ui';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser, useSaveOperation } from '../../../hooks';

interface Props {
  machine: Machine;
}

export function MachineActionBar({ machine }: Props): ReactElement | null {
  const navigation = useNavigation();
  const canEdit = isDispatcher(useCurrentUser());
  const saveOperation = useSaveOperation();
  const runAction = useRunAction();
  const machineId = machine.id;
  const isRetired = machine.status === 'retired';

  function restoreMachine(): Promise<boolean> {
    return runAction(
      () => saveOperation('updateMachine', { machineId, status: 'in_service' }),
      'Machine returned to the fleet',
    );
  }

  if (isRetired && !canEdit) {
    return null;
  }
  return (
    <ActionBar>
      {canEdit && (
        <Button
          label="Edit"
          variant="secondary"
          onPress={() => navigation.navigate('MachineForm', { machineId })}
        />
      )}
      {isRetired ? (
        <Button label="Return to fleet" onPress={restoreMachine} />
      ) : (
        <Button label="New Call" onPress={() => navigation.navigate('NewCall', { machineId })} />
      )}
    </ActionBar>
  );
}
