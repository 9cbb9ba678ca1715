import { Group, UnstyledButton } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { AuthenticatedImage } from '../../../components';
import { PhotoViewer, type CaptionedPhoto } from './PhotoViewer';

interface Props {
  photos: CaptionedPhoto[];
  thumbnailSize: number;
}

export function PhotoGallery({ photos, thumbnailSize }: Props): ReactNode {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex(photo => photo.id === openPhotoId);

  return (
    photos.length > 0 && (
      <Group gap={6}>
        {photos.map((photo, index) => (
          <UnstyledButton
            key={photo.id}
            aria-label={`Open photo ${index + 1}`}
            onClick={() => setOpenPhotoId(photo.id)}
          >
            <AuthenticatedImage
              url={`/photos/${photo.id}?size=thumbnail`}
              alt={`Photo ${index + 1}`}
              w={thumbnailSize}
              h={thumbnailSize}
            />
          </UnstyledButton>
        ))}
        {openIndex >= 0 && (
          <PhotoViewer
            photos={photos}
            index={openIndex}
            onSelect={setOpenPhotoId}
            onClose={() => setOpenPhotoId(null)}
          />
        )}
      </Group>
    )
  );
}
