import { isLongTimer } from '../../../domain/labor';
import { useRunningTimer, useServerClock } from '../../../hooks';
import { useOpenModal } from '../../ui';
import { LongTimerSheet } from './LongTimerSheet';

/**
 * Call the returned function before anything that stops the user's timer on a job. It stops a forgotten
 * timer at the end that the user gives, and resolves to false only when they dismiss that question.
 */
export function useConfirmLongTimer(): (jobId: string) => Promise<boolean> {
  const timer = useRunningTimer();
  const clock = useServerClock();
  const openModal = useOpenModal();

  return async jobId => {
    if (timer?.job.id !== jobId || !isLongTimer(timer, clock.getTime())) {
      return true;
    }
    return new Promise(resolve =>
      openModal(<LongTimerSheet timer={timer} onStopped={() => resolve(true)} />, {
        onClose: () => resolve(false),
      }),
    );
  };
}
