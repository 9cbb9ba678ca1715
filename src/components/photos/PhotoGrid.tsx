import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobPhoto } from '../../hooks';
import { theme } from '../../theme';
import { useOpenModal } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: JobPhoto[];
  canRemove?: boolean;
  /** Uses small thumbnails instead of three columns. */
  isCompact?: boolean;
}

export function PhotoGrid({ photos, canRemove = false, isCompact }: Props): ReactElement | null {
  const openModal = useOpenModal();

  function openViewer(index: number): void {
    openModal(<PhotoViewer photos={photos} initialIndex={index} canRemove={canRemove} />, {
      presentation: 'fullScreen',
    });
  }

  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, isCompact && styles.compactCell]}>
          <PhotoThumbnail
            photo={photo}
            label={`Photo ${index + 1}`}
            onPress={() => openViewer(index)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, margin: -theme.spacing.xs },
  cell: { width: '33.3%', padding: theme.spacing.xs },
  compactCell: { width: theme.sizes.thumbnail },
});
