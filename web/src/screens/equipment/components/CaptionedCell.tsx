import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  caption: string;
  children: ReactNode;
}

export function CaptionedCell({ caption, children }: Props): ReactNode {
  return (
    <>
      {children}
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}
