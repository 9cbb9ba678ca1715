import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../../../../assets/icon.svg';

export function Logo(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={logoUrl} alt="" width={30} height={30} />
      <Text span size="xl" fw={900}>
        Wrenchline
      </Text>
    </Group>
  );
}
