import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useOperation } from '../../../hooks';

interface Props {
  jobId: string;
  /** The note on screen. A note that has changed since stays unreviewed. */
  note: string;
}

export function ReviewDamageButton({ jobId, note }: Props): ReactNode {
  const reviewDamage = useOperation('reviewDamage');

  return (
    <Button
      variant="default"
      size="compact-sm"
      loading={reviewDamage.isPending}
      onClick={() =>
        reviewDamage.trySend({ jobId, note }, { successMessage: 'Damage marked reviewed' })
      }
    >
      Mark reviewed
    </Button>
  );
}
