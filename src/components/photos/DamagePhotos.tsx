import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../domain/jobs';
import { theme } from '../../theme';
import { Button } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoGroup } from './usePhotoGroup';

interface Props {
  job: Job;
  isReadOnly?: boolean;
  /** The camera opens after this resolves. */
  beforeCapture?: () => Promise<void>;
}

/** Damage photos support a charge to the customer, so they cannot be removed. */
export function DamagePhotos({ job, isReadOnly, beforeCapture }: Props): ReactElement {
  const { photos, addPhoto } = usePhotoGroup(job, 'damage');

  async function capturePhoto(): Promise<void> {
    await beforeCapture?.();
    await addPhoto();
  }

  if (isReadOnly) {
    return <PhotoGrid photos={photos} />;
  }
  return (
    <View style={styles.field}>
      <PhotoGrid photos={photos} />
      <Button variant="secondary" icon={Camera} label="Take photo" onPress={capturePhoto} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.md },
});
