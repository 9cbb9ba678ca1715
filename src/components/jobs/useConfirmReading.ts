import { getMeterWarning } from '../../domain/meters';
import { formatHours } from '../../domain/numbers';
import { useLatestReading, useServerClock } from '../../hooks';
import { useDialogs } from '../ui';

/** The returned function resolves to true at once for plausible hours, and otherwise asks the user. */
export function useConfirmReading(machineId: string): (hours: number) => Promise<boolean> {
  const latestReading = useLatestReading(machineId);
  const clock = useServerClock();
  const { confirmAction } = useDialogs();

  return async hours => {
    const warning = getMeterWarning(hours, latestReading, clock.getTime());
    if (warning === null) {
      return true;
    }
    return confirmAction({
      title: `Save ${formatHours(hours)}?`,
      message: warning,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change reading',
    });
  };
}
