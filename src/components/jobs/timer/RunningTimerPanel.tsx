import type { ReactElement } from 'react';
import { useTimerActions } from '../../../hooks';
import { useRunAction } from '../../ui';
import { ElapsedTime } from './ElapsedTime';
import { TimerPanel } from './TimerPanel';

interface Props {
  startAt: string;
  caption: string;
  onPress?: () => void;
}

export function RunningTimerPanel({ startAt, caption, onPress }: Props): ReactElement {
  const { stopTimer } = useTimerActions();
  const runAction = useRunAction();

  return (
    <TimerPanel
      time={<ElapsedTime startAt={startAt} />}
      caption={caption}
      action={{
        label: 'Stop',
        accessibilityLabel: 'Stop timer',
        onPress: () => runAction(stopTimer),
      }}
      onPress={onPress}
    />
  );
}
