import type { ReactNode } from 'react';
import type { JobDetail, Photo } from '../../../../../../src/api/schema';
import { useFormatters } from '../../../../hooks';
import { PhotoGallery } from '../PhotoGallery';

interface Props {
  photos: Photo[];
  userNames: JobDetail['userNames'];
}

export function JobPhotos({ photos, userNames }: Props): ReactNode {
  const { formatDateTime } = useFormatters();

  return (
    <PhotoGallery
      thumbnailSize={96}
      photos={photos.map(photo => ({
        id: photo.id,
        caption: `${userNames[photo.takenBy]} · ${formatDateTime(photo.takenAt)}`,
      }))}
    />
  );
}
