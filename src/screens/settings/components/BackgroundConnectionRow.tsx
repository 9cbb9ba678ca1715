import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { SwitchRow, useRunAction } from '../../../components/ui';
import { useBackgroundService } from '../../../hooks';
import { formatDateTime } from '../../../utils/formatTime';

export function BackgroundConnectionRow(): ReactElement {
  const { pausedUntil, pauseService, resumeService } = useBackgroundService();
  const runAction = useRunAction();

  return (
    <SwitchRow
      icon={BellRing}
      label="Background connection"
      description={
        pausedUntil === null
          ? 'Alerts you to new work while the app is closed. Turn it off to pause until morning.'
          : `Paused until ${formatDateTime(pausedUntil)}.`
      }
      value={pausedUntil === null}
      onChange={isEnabled => runAction(isEnabled ? resumeService : pauseService)}
    />
  );
}
