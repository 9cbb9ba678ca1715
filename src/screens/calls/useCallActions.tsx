import type { ServiceCall } from '../../api/schema';
import { useOpenModal, useRunAction, useToast } from '../../components/ui';
import { useSaveOperation } from '../../hooks';
import { HoldSheet } from './components/HoldSheet';
import { useCompleteCall } from './useCompleteCall';

interface CallAction {
  label: string;
  onPress: () => unknown;
}

export interface CallActions {
  holdOrResume: CallAction;
  complete: CallAction;
}

export function useCallActions(call: ServiceCall, onFindingsMissing: () => void): CallActions {
  const completeCall = useCompleteCall(call, onFindingsMissing);
  const saveOperation = useSaveOperation();
  const openModal = useOpenModal();
  const runAction = useRunAction();
  const showToast = useToast();

  function holdCall(): void {
    if (call.status === 'in_progress') {
      openModal(<HoldSheet jobId={call.id} />);
    } else {
      showToast('A call can be put on hold once its timer has been started.', 'error');
    }
  }

  function resumeCall(): Promise<boolean> {
    return runAction(() => saveOperation('resumeCall', { jobId: call.id }), 'Call resumed');
  }

  return {
    holdOrResume:
      call.status === 'on_hold'
        ? { label: 'Resume', onPress: resumeCall }
        : { label: 'Put On Hold', onPress: holdCall },
    complete: { label: 'Complete', onPress: completeCall },
  };
}
