import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../../domain/formatMinutes';
import { sumLaborMinutes } from '../../../domain/labor';
import { useSyncMarker } from '../../../hooks';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

export function LaborRow({ job }: Pick<JobRowProps, 'job'>): ReactElement {
  const navigation = useNavigation();
  const entryMarker = useSyncMarker(job.id, 'saveLaborEntry');
  const timerMarker = useSyncMarker(job.id, 'stopTimer');
  const isTimerRunning = job.laborEntries.some(entry => entry.endAt === null);

  return (
    <SummaryRow
      icon={Clock}
      label="Labor"
      value={isTimerRunning ? 'Running' : formatMinutes(sumLaborMinutes(job.laborEntries))}
      syncMarker={entryMarker ?? timerMarker}
      onPress={() => navigation.navigate('JobLabor', { jobId: job.id })}
    />
  );
}
