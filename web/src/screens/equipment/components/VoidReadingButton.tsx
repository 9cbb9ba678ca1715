import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { MeterReading } from '../../../../../src/api/schema';
import { formatHours } from '../../../../../src/domain/numbers';
import { ConfirmationDialog, DialogButton } from '../../../components';
import { useOperation } from '../../../hooks';

interface Props {
  reading: MeterReading;
}

export function VoidReadingButton({ reading }: Props): ReactNode {
  const voidReading = useOperation('voidReading');
  const label = `Void the ${formatHours(reading.hours)} reading`;

  return (
    <DialogButton label="Void" variant="subtle" size="compact-sm" aria-label={label}>
      {onClose => (
        <ConfirmationDialog
          title={`${label}?`}
          submitLabel="Void reading"
          isDestructive
          onSubmit={() =>
            voidReading.send({ readingId: reading.id }, { successMessage: 'Reading voided' })
          }
          onClose={onClose}
        >
          <Text>
            {reading.replacedMeterHours !== null && 'This also undoes the meter replacement. '}
            The reading stays in the history but no longer counts. An unstarted PM job that is no
            longer due is cancelled.
          </Text>
        </ConfirmationDialog>
      )}
    </DialogButton>
  );
}
