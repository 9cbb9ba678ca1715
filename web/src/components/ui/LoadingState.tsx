import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';

export function LoadingState(): ReactNode {
  return (
    <Center role="status" aria-label="Loading" py={80}>
      <Loader size="sm" />
    </Center>
  );
}
