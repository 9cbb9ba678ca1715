import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/jobs';
import { useJobPhotos } from '../../hooks';
import { theme } from '../../theme';
import { Button } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { useAddPhoto } from './useAddPhoto';

interface Props {
  job: Job;
  isDamage?: boolean;
  isReadOnly?: boolean;
}

/** The photos of the damage, or otherwise of the job itself. */
export function PhotoField({ job, isDamage = false, isReadOnly = false }: Props): ReactElement {
  const photos = useJobPhotos(job).filter(
    photo => photo.checklistItemId === null && photo.isDamage === isDamage,
  );
  const addPhoto = useAddPhoto({
    jobId: job.id,
    jobType: job.type,
    checklistItemId: null,
    isDamage,
  });

  if (isReadOnly) {
    return <PhotoGrid photos={photos} />;
  }
  return (
    <View style={styles.field}>
      {/* Damage photos support a charge to the customer, so they are permanent. */}
      <PhotoGrid photos={photos} canRemove={!isDamage} />
      <Button variant="secondary" icon={Camera} label="Take photo" onPress={addPhoto} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.md },
});
