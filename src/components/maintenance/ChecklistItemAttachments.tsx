import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { JobPhoto } from '../../hooks';
import { PhotoGrid } from '../photos/PhotoGrid';
import { AppText, WrapRow } from '../ui';

interface Props {
  note: string;
  photos: JobPhoto[];
  canRemovePhotos?: boolean;
}

/** An item's photos, with its note beside them or, without room, below them. */
export function ChecklistItemAttachments({
  note,
  photos,
  canRemovePhotos,
}: Props): ReactElement | null {
  if (note === '' && photos.length === 0) {
    return null;
  }
  return (
    <WrapRow>
      <PhotoGrid photos={photos} canRemove={canRemovePhotos} isCompact />
      {note !== '' && (
        <AppText selectable style={styles.note}>
          {note}
        </AppText>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexBasis: '40%' },
});
