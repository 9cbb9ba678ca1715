import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { usePhotoGroup } from '../../photos/usePhotoGroup';
import type { JobRowProps } from './JobRowProps';
import { SummaryRow } from './SummaryRow';

/** Damage and checklist photos are counted where they are shown. */
export function PhotosRow({ job, isReadOnly }: JobRowProps): ReactElement {
  const navigation = useNavigation();
  const { photos, addPhoto } = usePhotoGroup(job, 'general');
  const emptyValue = isReadOnly ? 'None' : 'Add';

  async function openPhotos(): Promise<void> {
    if (photos.length > 0 || (await addPhoto())) {
      navigation.navigate('JobPhotos', { jobId: job.id });
    }
  }

  return (
    <SummaryRow
      icon={Camera}
      label="Photos"
      value={photos.length > 0 ? String(photos.length) : emptyValue}
      syncMarker={photos.some(photo => photo.uploadState !== 'done') ? 'pending' : null}
      onPress={isReadOnly && photos.length === 0 ? undefined : openPhotos}
    />
  );
}
