import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useSyncMarker } from '../../../hooks';
import { useOpenModal } from '../../ui';
import { AddPartSheet } from '../parts/AddPartSheet';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

export const PARTS_TITLES = { call: 'Parts', pm: 'Parts and fluids' };

export function PartsRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const navigation = useNavigation();
  const openModal = useOpenModal();
  const syncMarker = useSyncMarker(job.id, 'addPart');
  const emptyValue = isReadOnly ? 'None' : 'Add';

  function handlePress(): void {
    if (job.parts.length === 0 && !isReadOnly) {
      openModal(<AddPartSheet jobId={job.id} />);
    } else {
      navigation.navigate('JobParts', { jobId: job.id });
    }
  }

  return (
    <SummaryRow
      icon={Package}
      label={PARTS_TITLES[job.type]}
      value={job.parts.length > 0 ? String(job.parts.length) : emptyValue}
      syncMarker={syncMarker}
      onPress={handlePress}
    />
  );
}
