import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePhotoActions, usePhotoUri, useUser, type JobPhoto } from '../../hooks';
import { theme } from '../../theme';
import { AppText, Button, IconButton, useConfirmedAction, useCurrentModal } from '../ui';
import { FullScreenModal } from '../ui/modals/FullScreenModal';
import { ZoomableImage } from './ZoomableImage';

interface Props {
  photos: JobPhoto[];
  initialIndex: number;
  canRemove: boolean;
}

export function PhotoViewer({ photos, initialIndex, canRemove }: Props): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const { uri, hasFailed } = usePhotoUri(photo.id, 'full');
  const author = useUser(photo.takenBy);
  const { removePhoto } = usePhotoActions();
  const { closeModal } = useCurrentModal();
  const runConfirmedAction = useConfirmedAction();
  const title = `Photo ${index + 1} of ${photos.length}`;

  function shiftIndex(offset: number): void {
    setIndex((index + offset + photos.length) % photos.length);
  }

  async function confirmRemoval(): Promise<void> {
    const isRemoved = await runConfirmedAction({
      title: 'Remove this photo?',
      message: 'It will no longer be part of this job.',
      confirmLabel: 'Remove',
      successMessage: 'Photo removed',
      action: () => removePhoto(photo.jobId, photo.id),
    });
    if (isRemoved) {
      closeModal();
    }
  }

  const footer = (
    <>
      <View style={styles.pager}>
        {photos.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            color="onPrimary"
            onPress={() => shiftIndex(-1)}
          />
        )}
        <View style={styles.caption}>
          <AppText variant="bodyStrong" color="onPrimary" numberOfLines={1}>
            {author?.name}
          </AppText>
          <AppText variant="detail" color="onPrimary">
            {format(photo.takenAt, 'PPp')}
          </AppText>
        </View>
        {photos.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            color="onPrimary"
            onPress={() => shiftIndex(1)}
          />
        )}
      </View>
      {canRemove && (
        <Button variant="destructive" icon={Trash} label="Remove photo" onPress={confirmRemoval} />
      )}
    </>
  );

  return (
    <FullScreenModal title={title} footer={footer}>
      {uri && <ZoomableImage key={photo.id} uri={uri} accessibilityLabel={title} />}
      {hasFailed && (
        <AppText color="onPrimary" style={styles.message}>
          This photo is not on your phone yet. It will load when you have a connection.
        </AppText>
      )}
      {!uri && !hasFailed && (
        <ActivityIndicator aria-label="Loading photo" size="large" color={theme.colors.onPrimary} />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, alignItems: 'center' },
  message: { padding: theme.spacing.xl, textAlign: 'center' },
});
