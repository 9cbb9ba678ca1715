import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { MeterReading } from '../../../../../src/api/schema';
import { formatHours } from '../../../../../src/domain/numbers';
import { ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';

interface Props {
  reading: MeterReading;
}

export function VoidReadingButton({ reading }: Props): ReactNode {
  const [isConfirming, dialog] = useDisclosure();
  const voidReading = useOperation('voidReading');
  const label = `Void the ${formatHours(reading.hours)} reading`;

  return (
    <>
      <Button variant="subtle" size="compact-sm" aria-label={label} onClick={dialog.open}>
        Void
      </Button>
      {isConfirming && (
        <ConfirmationDialog
          title={`${label}?`}
          submitLabel="Void reading"
          isDestructive
          onSubmit={() =>
            voidReading.send({ readingId: reading.id }, { successMessage: 'Reading voided' })
          }
          onClose={dialog.close}
        >
          <Text>
            {reading.replacedMeterHours !== null && 'This also undoes the meter replacement. '}
            The reading stays in the history but no longer counts. An unstarted PM job that is no
            longer due is cancelled.
          </Text>
        </ConfirmationDialog>
      )}
    </>
  );
}
