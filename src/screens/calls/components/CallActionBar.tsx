import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ServiceCall } from '../../../api/schema';
import { AssignButton } from '../../../components/jobs';
import { ActionBar, Button, useRunAction } from '../../../components/ui';
import { isJobOpen } from '../../../domain/jobs';
import { isDispatcher } from '../../../domain/roles';
import { useCurrentUser, useSaveOperation } from '../../../hooks';
import type { CallActions } from '../useCallActions';

interface Props {
  call: ServiceCall;
  actions: CallActions;
  isReadOnly: boolean;
}

export function CallActionBar({ call, actions, isReadOnly }: Props): ReactElement | null {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveOperation = useSaveOperation();
  const runAction = useRunAction();

  function reopenCall(): Promise<boolean> {
    return runAction(() => saveOperation('reopenCall', { jobId: call.id }), 'Call reopened');
  }

  if (!isDispatcher(user)) {
    return isReadOnly ? null : (
      <ActionBar>
        <Button variant="secondary" {...actions.holdOrResume} />
        <Button {...actions.complete} />
      </ActionBar>
    );
  }
  return isJobOpen(call) ? (
    <ActionBar>
      <Button
        label="Edit"
        variant="secondary"
        onPress={() => navigation.navigate('EditCall', { jobId: call.id })}
      />
      <AssignButton job={call} variant="primary" />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button label="Reopen call" variant="secondary" onPress={reopenCall} />
    </ActionBar>
  );
}
