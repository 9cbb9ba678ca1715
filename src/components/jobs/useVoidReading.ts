import type { MeterReading } from '../../api/schema';
import { formatHours } from '../../domain/numbers';
import { useSaveOperation } from '../../hooks';
import { useConfirmedAction } from '../ui';

export function useVoidReading(): (reading: MeterReading) => Promise<boolean> {
  const saveOperation = useSaveOperation();
  const runConfirmedAction = useConfirmedAction();
  return reading =>
    runConfirmedAction({
      title: `Void ${formatHours(reading.hours)}?`,
      message:
        'It stays in the history but no longer counts. A PM job that it made due is cancelled unless work has started.',
      confirmLabel: 'Void reading',
      successMessage: 'Reading voided',
      action: () => saveOperation('voidReading', { readingId: reading.id }),
    });
}
