import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/jobs';
import { useJobPhotos, usePhotoActions } from '../../hooks';
import { theme } from '../../theme';
import { Button, useOpenModal, useToast } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { useCameraDeniedDialog } from './useCameraDeniedDialog';

interface Props {
  job: Job;
  checklistItemId?: string | null;
  isDamage?: boolean;
  isReadOnly?: boolean;
}

/** The photos of one checklist item, of the damage, or otherwise of the job itself. */
export function PhotoField({
  job,
  checklistItemId = null,
  isDamage = false,
  isReadOnly = false,
}: Props): ReactElement | null {
  const photos = useJobPhotos(job).filter(
    photo => photo.checklistItemId === checklistItemId && photo.isDamage === isDamage,
  );
  const { takePhoto } = usePhotoActions();
  const openModal = useOpenModal();
  const showToast = useToast();
  const showCameraDeniedDialog = useCameraDeniedDialog();

  async function addPhoto(): Promise<void> {
    try {
      const result = await takePhoto({
        jobId: job.id,
        jobType: job.type,
        checklistItemId,
        isDamage,
      });
      if (result === 'denied') {
        await showCameraDeniedDialog();
      }
    } catch {
      showToast('Photo not saved. Check this phone’s free storage and try again.', 'error');
    }
  }

  function openViewer(index: number): void {
    // Damage photos support a charge to the customer, so they are permanent.
    const canRemove = !isReadOnly && !isDamage;
    openModal(<PhotoViewer photos={photos} initialIndex={index} canRemove={canRemove} />, {
      presentation: 'fullScreen',
    });
  }

  if (isReadOnly && photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.field}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoThumbnail
                photo={photo}
                label={`Photo ${index + 1}`}
                onPress={() => openViewer(index)}
              />
            </View>
          ))}
        </View>
      )}
      {!isReadOnly && (
        <Button variant="secondary" icon={Camera} label="Take photo" onPress={addPhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing.xs },
  cell: { width: '33.3%', padding: theme.spacing.xs },
});
