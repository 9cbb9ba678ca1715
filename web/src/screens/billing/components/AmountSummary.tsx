import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../hooks';

interface Props {
  amounts: { label: string; cents: number }[];
}

export function AmountSummary({ amounts }: Props): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <Group component="dl" m={0} gap="md">
      {amounts.map(({ label, cents }) => (
        <Stack key={label} gap={0} flex={1} maw={200}>
          <Text component="dt" c="dimmed" textWrap="nowrap">
            {label}
          </Text>
          <Text
            component="dd"
            size="lg"
            fw={700}
            c={cents === 0 ? 'dimmed' : undefined}
            textWrap="nowrap"
          >
            {formatMoney(cents)}
          </Text>
        </Stack>
      ))}
    </Group>
  );
}
