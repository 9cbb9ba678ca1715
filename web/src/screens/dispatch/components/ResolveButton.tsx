import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobSummary, ReviewItem } from '../../../../../src/api/schema';
import { useOperation } from '../../../hooks';
import { formatJobTitle } from '../jobLabels';

interface Props {
  job: JobSummary;
  items: ReviewItem[];
}

export function ResolveButton({ job, items }: Props): ReactNode {
  const resolveReviewItems = useOperation('resolveReviewItems');

  function resolveItems(): void {
    resolveReviewItems.trySend(
      { jobId: job.id, itemIds: items.map(item => item.id) },
      { successMessage: `Review of ${formatJobTitle(job)} resolved` },
    );
  }

  return (
    <Button
      variant="default"
      size="compact-sm"
      flex="none"
      loading={resolveReviewItems.isPending}
      onClick={resolveItems}
    >
      Mark resolved
    </Button>
  );
}
