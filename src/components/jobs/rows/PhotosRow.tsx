import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useJobPhotos } from '../../../hooks';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

/** Damage and checklist photos are counted where they are shown. */
export function PhotosRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const navigation = useNavigation();
  const photos = useJobPhotos(job).filter(photo => !photo.isDamage && !photo.checklistItemId);
  const emptyValue = isReadOnly ? 'None' : 'Add';

  return (
    <SummaryRow
      icon={Camera}
      label="Photos"
      value={photos.length > 0 ? String(photos.length) : emptyValue}
      syncMarker={photos.some(photo => photo.uploadState !== 'done') ? 'pending' : null}
      onPress={() => navigation.navigate('JobPhotos', { jobId: job.id })}
    />
  );
}
