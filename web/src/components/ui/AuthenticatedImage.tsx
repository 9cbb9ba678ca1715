import { Center, Image, Skeleton, type ImageProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ImageOff } from 'lucide-react';
import { useCallback, type ReactNode } from 'react';
import { fetchBlob } from '../../api/files';
import { useSession } from '../../hooks';

const DEFAULT_PLACEHOLDER_HEIGHT = 160;

interface Props extends Omit<ImageProps, 'src'> {
  /** An API path whose image never changes. */
  url: string;
  alt: string;
}

export function AuthenticatedImage({ url, alt, ...imageProps }: Props): ReactNode {
  const { client } = useSession();
  const { data: blob, isError } = useQuery({
    queryKey: ['image', url],
    queryFn: ({ signal }) => fetchBlob(client, { url, signal }),
    staleTime: Infinity,
  });
  const attachBlob = useCallback(
    (image: HTMLImageElement) => {
      const objectUrl = URL.createObjectURL(blob!);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );

  if (blob) {
    return <Image ref={attachBlob} alt={alt} radius="md" {...imageProps} />;
  }
  const size = { w: imageProps.w, h: imageProps.h ?? DEFAULT_PLACEHOLDER_HEIGHT };
  return isError ? (
    <Center
      role="img"
      aria-label={`${alt} could not be loaded`}
      bg="gray.1"
      c="dimmed"
      bdrs="md"
      {...size}
    >
      <ImageOff />
    </Center>
  ) : (
    <Skeleton {...size} />
  );
}
