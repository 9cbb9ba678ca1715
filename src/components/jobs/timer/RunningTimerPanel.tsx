import type { ReactElement } from 'react';
import type { RunningTimer } from '../../../domain/labor';
import { useTimerActions } from '../../../hooks';
import { useRunAction } from '../../ui';
import { ElapsedTime } from './ElapsedTime';
import { TimerPanel } from './TimerPanel';
import { useConfirmLongTimer } from './useConfirmLongTimer';

interface Props {
  timer: RunningTimer;
  caption: string;
  onPress?: () => void;
}

export function RunningTimerPanel({ timer, caption, onPress }: Props): ReactElement {
  const { stopTimer } = useTimerActions();
  const confirmLongTimer = useConfirmLongTimer();
  const runAction = useRunAction();

  async function handleStop(): Promise<void> {
    if (await confirmLongTimer(timer.job.id)) {
      await runAction(stopTimer);
    }
  }

  return (
    <TimerPanel
      time={<ElapsedTime startAt={timer.entry.startAt} />}
      caption={caption}
      action={{ label: 'Stop', accessibilityLabel: 'Stop timer', onPress: handleStop }}
      onPress={onPress}
    />
  );
}
