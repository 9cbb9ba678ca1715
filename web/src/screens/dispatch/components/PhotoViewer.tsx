import { ActionIcon, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { AuthenticatedImage, Dialog, DownloadButton } from '../../../components';

export interface CaptionedPhoto {
  id: string;
  caption: string;
}

interface Props {
  photos: CaptionedPhoto[];
  index: number;
  onSelect(photoId: string): void;
  onClose(): void;
}

export function PhotoViewer({ photos, index, onSelect, onClose }: Props): ReactNode {
  const { id, caption } = photos[index];
  const url = `/photos/${id}`;
  const showPrevious = (): void => onSelect(photos.at(index - 1)!.id);
  const showNext = (): void => onSelect(photos[(index + 1) % photos.length].id);
  useHotkeys([
    ['ArrowLeft', showPrevious],
    ['ArrowRight', showNext],
  ]);

  return (
    <Dialog title={`Photo ${index + 1} of ${photos.length}`} size="70rem" onClose={onClose}>
      <AuthenticatedImage
        url={url}
        alt={caption}
        w="100%"
        h="calc(90vh - 9.5rem)"
        fit="contain"
        bg="gray.0"
      />
      <Group gap="xs" mt="sm" wrap="nowrap">
        <Text c="dimmed" flex={1} lineClamp={1}>
          {caption}
        </Text>
        <DownloadButton request={{ url }} fileName={`photo-${id}.jpg`}>
          Download
        </DownloadButton>
        {photos.length > 1 && (
          <>
            <ActionIcon
              variant="default"
              size="input-sm"
              aria-label="Previous photo"
              onClick={showPrevious}
            >
              <ChevronLeft size={18} />
            </ActionIcon>
            <ActionIcon
              variant="default"
              size="input-sm"
              aria-label="Next photo"
              onClick={showNext}
            >
              <ChevronRight size={18} />
            </ActionIcon>
          </>
        )}
      </Group>
    </Dialog>
  );
}
