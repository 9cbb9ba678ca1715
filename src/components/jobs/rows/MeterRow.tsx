import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { formatHours } from '../../../domain/numbers';
import { findJobReading } from '../../../domain/readings';
import { useSyncMarker } from '../../../hooks';
import { useOpenModal } from '../../ui';
import { MeterReadingSheet } from '../MeterReadingSheet';
import { VoidJobReadingButton } from '../VoidJobReadingButton';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

export function MeterRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const openModal = useOpenModal();
  const syncMarker = useSyncMarker(job.id, 'recordReading');
  const latestReading = findJobReading(job);
  const emptyValue = isReadOnly ? 'None' : 'Add';

  function openSheet(): void {
    openModal(
      <MeterReadingSheet machineId={job.machineId} sourceJobId={job.id}>
        <VoidJobReadingButton jobId={job.id} />
      </MeterReadingSheet>,
    );
  }

  return (
    <SummaryRow
      icon={Gauge}
      label="Meter reading"
      value={latestReading ? formatHours(latestReading.hours) : emptyValue}
      syncMarker={syncMarker}
      onPress={isReadOnly ? undefined : openSheet}
    />
  );
}
