import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  reason: string;
}

export function VoidLabel({ reason }: Props): ReactNode {
  return (
    <Group gap={6} c="dimmed">
      <Badge color="gray">Void</Badge>
      {reason}
    </Group>
  );
}
