import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '../../errors/describeError';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={CircleAlert}
        color="red"
        title="This could not be loaded"
        description={describeError(error)}
        action={
          <Button variant="light" onClick={() => onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
