import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarPlus, QrCode } from 'lucide-react';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { ApplyScheduleDialog } from './ApplyScheduleDialog';
import { LabelDialog } from './LabelDialog';

const MAX_MACHINE_COUNT = Math.min(
  fieldLimits.ApplySchedulePayload.machineIds.maxItems,
  fieldLimits.UnitLabelRequest.machineIds.maxItems,
);

interface Props {
  machineIds: string[];
}

export function SelectionActions({ machineIds }: Props): ReactNode {
  const [isScheduling, scheduleDialog] = useDisclosure();
  const [isPrinting, labelDialog] = useDisclosure();

  if (machineIds.length > MAX_MACHINE_COUNT) {
    return <Text role="alert">Select at most {MAX_MACHINE_COUNT} machines at a time.</Text>;
  }
  return (
    <>
      <Button
        variant="default"
        size="xs"
        leftSection={<CalendarPlus size={16} />}
        onClick={scheduleDialog.open}
      >
        Add schedule
      </Button>
      <Button
        variant="default"
        size="xs"
        leftSection={<QrCode size={16} />}
        onClick={labelDialog.open}
      >
        Print labels
      </Button>
      {isScheduling && (
        <ApplyScheduleDialog machineIds={machineIds} onClose={scheduleDialog.close} />
      )}
      {isPrinting && <LabelDialog machineIds={machineIds} onClose={labelDialog.close} />}
    </>
  );
}
