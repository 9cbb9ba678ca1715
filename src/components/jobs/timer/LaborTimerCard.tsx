import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../../domain/formatMinutes';
import { formatJobReference, type Job } from '../../../domain/jobs';
import { isLongTimer, sumLaborMinutes, type RunningTimer } from '../../../domain/labor';
import { useCurrentUser, useRunningTimer, useServerClock, useTimerActions } from '../../../hooks';
import { formatDateTime, formatTimeOfDay } from '../../../utils/formatTime';
import { useDialogs, useRunAction } from '../../ui';
import { RunningTimerPanel } from './RunningTimerPanel';
import { TimerPanel } from './TimerPanel';
import { useConfirmLongTimer } from './useConfirmLongTimer';

interface Props {
  job: Job;
  isReadOnly: boolean;
}

/** The user's own timer. It can be started on their own or an unassigned job, and stopped on any. */
export function LaborTimerCard({ job, isReadOnly }: Props): ReactElement | null {
  const user = useCurrentUser();
  const clock = useServerClock();
  const runningTimer = useRunningTimer();
  const { startTimer } = useTimerActions();
  const { confirmAction } = useDialogs();
  const confirmLongTimer = useConfirmLongTimer();
  const runAction = useRunAction();

  function confirmStop(otherTimer: RunningTimer): Promise<boolean> {
    if (isLongTimer(otherTimer, clock.getTime())) {
      return confirmLongTimer(otherTimer.job.id);
    }
    return confirmAction({
      title: 'Stop your other timer?',
      message: `Your timer is still running on another job (${formatJobReference(otherTimer.job)}). Only one can run at a time.`,
      confirmLabel: 'Stop it and start this one',
    });
  }

  async function handleStart(): Promise<void> {
    if (!runningTimer || (await confirmStop(runningTimer))) {
      await runAction(() => startTimer(job.id));
    }
  }

  if (runningTimer?.job.id === job.id) {
    const { startAt } = runningTimer.entry;
    const formatStart = isSameDay(startAt, clock.getTime()) ? formatTimeOfDay : formatDateTime;
    return <RunningTimerPanel timer={runningTimer} caption={`Started ${formatStart(startAt)}`} />;
  }
  if (isReadOnly || (job.assigneeId !== null && job.assigneeId !== user.id)) {
    return null;
  }
  const loggedMinutes = sumLaborMinutes(job.laborEntries);
  return (
    <TimerPanel
      time="0:00:00"
      caption={loggedMinutes > 0 ? `${formatMinutes(loggedMinutes)} logged` : 'No time logged'}
      action={{ label: 'Start', accessibilityLabel: 'Start timer', onPress: handleStart }}
    />
  );
}
