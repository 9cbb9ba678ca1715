import { StackActions, useNavigation } from '@react-navigation/native';
import type { PmJob } from '../../api/schema';
import { MeterReadingSheet, useConfirmLongTimer } from '../../components/jobs';
import { useDialogs, useOpenModal, useRunAction } from '../../components/ui';
import { listFailedItems, needsFollowUpCall } from '../../domain/checklists';
import { findJobReading } from '../../domain/readings';
import { useSaveOperation } from '../../hooks';
import { formatCount } from '../../utils/formatCount';
import { UnreadableMeterButton } from './components/UnreadableMeterButton';
import { getFollowUpCallParams } from './followUpCall';

type MeterAnswer = 'recorded' | 'unreadable';

/** Asks for a missing reading and about a follow-up call. Dismissing either question leaves the job open. */
export function useReturnToService(job: PmJob): () => Promise<void> {
  const navigation = useNavigation();
  const saveOperation = useSaveOperation();
  const openModal = useOpenModal();
  const { promptChoice } = useDialogs();
  const confirmLongTimer = useConfirmLongTimer();
  const runAction = useRunAction();

  function promptReading(): Promise<MeterAnswer | null> {
    let answer: MeterAnswer | null = null;
    return new Promise(resolve =>
      openModal(
        <MeterReadingSheet
          machineId={job.machineId}
          sourceJobId={job.id}
          onSaved={() => (answer = 'recorded')}
        >
          <UnreadableMeterButton onPress={() => (answer = 'unreadable')} />
        </MeterReadingSheet>,
        { onClose: () => resolve(answer) },
      ),
    );
  }

  function promptFollowUpCall(): Promise<boolean | null> {
    return promptChoice({
      title: 'Create a follow-up call?',
      message: `${formatCount(listFailedItems(job).length, 'item')} failed. A call carries your notes and photos. Without one, the office is asked to review this PM.`,
      choices: [
        { value: true, label: 'Finish and create call' },
        { value: false, label: 'Finish without a call', variant: 'secondary' },
      ],
    });
  }

  return async () => {
    if (!(await confirmLongTimer(job.id))) {
      return;
    }

    const meterAnswer = findJobReading(job) ? 'recorded' : await promptReading();
    if (meterAnswer === null) {
      return;
    }
    const shouldCreateCall = needsFollowUpCall(job) && (await promptFollowUpCall());
    if (shouldCreateCall === null) {
      return;
    }
    const payload = { jobId: job.id, isMeterUnreadable: meterAnswer === 'unreadable' };
    if (!(await runAction(() => saveOperation('completePmJob', payload), 'PM completed'))) {
      return;
    }
    if (shouldCreateCall) {
      navigation.dispatch(StackActions.replace('NewCall', getFollowUpCallParams(job)));
    } else {
      navigation.goBack();
    }
  };
}
