import { Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatDecimal } from '../../../../../src/domain/numbers';
import type { RowReport } from '../sendRows';

interface Props {
  preview: RowReport;
  errorLineCount: number;
}

export function PreviewSummary({ preview, errorLineCount }: Props): ReactNode {
  const { acceptedRows, newScheduleCount, existingCount } = preview;
  const figures = [
    {
      count: acceptedRows.length - newScheduleCount,
      label: 'new',
      note: 'Will be added',
      color: 'green',
    },
    ...(newScheduleCount > 0
      ? [
          {
            count: newScheduleCount,
            label: 'to schedule',
            note: 'Already here; only the PM is added',
            color: 'blue',
          },
        ]
      : []),
    { count: existingCount, label: 'already here', note: 'Will stay as they are' },
    {
      count: errorLineCount,
      label: 'with problems',
      note: errorLineCount > 0 ? 'Correct the file, or skip them' : 'Nothing to correct',
      color: 'red',
    },
  ];

  return (
    <Group grow align="stretch">
      {figures.map(({ count, label, note, color }) => (
        <Paper key={label} withBorder p="md">
          <Text fw={700} c={count > 0 ? color : undefined}>
            <Text span fz="h1" fw={900} lh={1.1} mr={4}>
              {formatDecimal(count)}
            </Text>{' '}
            {label}
          </Text>
          <Text c="dimmed">{note}</Text>
        </Paper>
      ))}
    </Group>
  );
}
