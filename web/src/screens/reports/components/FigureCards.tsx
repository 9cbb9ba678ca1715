import { Paper, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  figures: { label: string; value: string; caption?: string }[];
}

export function FigureCards({ figures }: Props): ReactNode {
  return (
    <SimpleGrid cols={figures.length}>
      {figures.map(({ label, value, caption }) => (
        <Paper key={label} role="group" aria-label={label} withBorder p="md">
          <Text c="dimmed">{label}</Text>
          <Text fz={{ base: 'lg', lg: 26 }} fw={900}>
            {value}
          </Text>
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
