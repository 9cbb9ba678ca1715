import { useNavigation } from '@react-navigation/native';
import type { ServiceCall } from '../../api/schema';
import { useConfirmLongTimer } from '../../components/jobs';
import { useDialogs, useRunAction, useToast } from '../../components/ui';
import { getErrorCodeMessage } from '../../domain/errorMessages';
import { useCallCompletion, useCurrentUser, useTimerActions } from '../../hooks';

/** One dialog covers both the user's timer and the machine's status. */
export function useCompleteCall(
  call: ServiceCall,
  onFindingsMissing: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { getCompletionError, completeCall } = useCallCompletion(call.id);
  const { stopTimer } = useTimerActions();
  const { confirmAction, promptChoice } = useDialogs();
  const confirmLongTimer = useConfirmLongTimer();
  const runAction = useRunAction();
  const showToast = useToast();

  function promptBackInService(isTimerRunning: boolean): Promise<boolean | null> {
    return promptChoice({
      title: 'Is the machine back in service?',
      message: isTimerRunning
        ? 'Your answer stops the timer and completes the call.'
        : 'Your answer completes the call.',
      choices: [
        { value: true, label: 'Back in service' },
        { value: false, label: 'Still down', variant: 'secondary' },
      ],
    });
  }

  function confirmStopTimer(): Promise<boolean> {
    return confirmAction({
      title: 'Your timer is running',
      message: getErrorCodeMessage('timer_running'),
      confirmLabel: 'Stop timer and complete',
    });
  }

  return async () => {
    if (getCompletionError() === 'findings_required') {
      onFindingsMissing();
      return;
    }
    if (call.laborEntries.some(entry => entry.endAt === null && entry.userId !== user.id)) {
      showToast('Someone else’s timer is still running on this call.', 'error');
      return;
    }

    if (!(await confirmLongTimer(call.id))) {
      return;
    }
    const isTimerRunning = getCompletionError() === 'timer_running';
    const isBackInService = call.isMachineDown
      ? await promptBackInService(isTimerRunning)
      : undefined;
    if (isBackInService === null) {
      return;
    }
    if (isTimerRunning && !call.isMachineDown && !(await confirmStopTimer())) {
      return;
    }

    const isCompleted = await runAction(async () => {
      if (isTimerRunning) {
        await stopTimer();
      }
      await completeCall(isBackInService);
    }, 'Call completed');
    if (isCompleted) {
      navigation.goBack();
    }
  };
}
