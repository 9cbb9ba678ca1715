import { Text } from '@mantine/core';
import { CalendarPlus, QrCode } from 'lucide-react';
import type { ReactNode } from 'react';
import { fieldLimits } from '../../../../../src/api/fieldLimits';
import { DialogButton } from '../../../components';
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
  if (machineIds.length > MAX_MACHINE_COUNT) {
    return <Text role="alert">Select at most {MAX_MACHINE_COUNT} machines at a time.</Text>;
  }
  return (
    <>
      <DialogButton label="Add schedule" size="xs" leftSection={<CalendarPlus size={16} />}>
        {onClose => <ApplyScheduleDialog machineIds={machineIds} onClose={onClose} />}
      </DialogButton>
      <DialogButton label="Print labels" size="xs" leftSection={<QrCode size={16} />}>
        {onClose => <LabelDialog machineIds={machineIds} onClose={onClose} />}
      </DialogButton>
    </>
  );
}
