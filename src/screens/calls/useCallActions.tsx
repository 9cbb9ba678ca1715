import type { ServiceCall } from '../../api/schema';
import { useConfirmLongTimer } from '../../components/jobs';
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
  const confirmLongTimer = useConfirmLongTimer();
  const runAction = useRunAction();
  const showToast = useToast();

  async function holdCall(): Promise<void> {
    if (call.status !== 'in_progress') {
      showToast('A call can be put on hold once its timer has been started.', 'error');
    } else if (await confirmLongTimer(call.id)) {
      openModal(<HoldSheet jobId={call.id} />);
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
