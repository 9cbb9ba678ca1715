import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useSyncMarker } from '../../../hooks';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

export const PARTS_TITLES = { call: 'Parts', pm: 'Parts and fluids' };

export function PartsRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const navigation = useNavigation();
  const syncMarker = useSyncMarker(job.id, 'addPart');
  const emptyValue = isReadOnly ? 'None' : 'Add';

  return (
    <SummaryRow
      icon={Package}
      label={PARTS_TITLES[job.type]}
      value={job.parts.length > 0 ? String(job.parts.length) : emptyValue}
      syncMarker={syncMarker}
      onPress={() => navigation.navigate('JobParts', { jobId: job.id })}
    />
  );
}
