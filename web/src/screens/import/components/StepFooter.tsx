import { Box, Button, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatDecimal } from '../../../../../src/domain/numbers';
import type { RowProgress } from '../useRowSender';

interface Props {
  backLabel: string;
  progressLabel: string;
  progress: RowProgress | null;
  onBack(): void;
  children: ReactNode;
}

export function StepFooter({
  backLabel,
  progressLabel,
  progress,
  onBack,
  children,
}: Props): ReactNode {
  return (
    <Group>
      <Button variant="default" disabled={progress !== null} onClick={onBack}>
        {backLabel}
      </Button>
      <Box flex={1}>
        {progress && progress.totalCount > 0 && (
          <>
            <Text size="xs" c="dimmed" mb={4}>
              {progressLabel} {formatDecimal(progress.sentCount)} of{' '}
              {formatDecimal(progress.totalCount)}
            </Text>
            <Progress
              aria-label={progressLabel}
              value={(progress.sentCount / progress.totalCount) * 100}
            />
          </>
        )}
      </Box>
      {children}
    </Group>
  );
}
