import type { ReactElement } from 'react';
import type { PmJob } from '../../../api/schema';
import { AppText, ProgressBar } from '../../../components/ui';
import { countUnansweredItems } from '../../../domain/checklists';
import { formatCount } from '../../../utils/formatCount';

interface Props {
  job: PmJob;
}

export function ChecklistProgress({ job }: Props): ReactElement | null {
  const itemCount = job.checklist.length;
  const answeredCount = itemCount - countUnansweredItems(job);
  if (itemCount === 0) {
    return null;
  }
  return (
    <>
      <ProgressBar fraction={answeredCount / itemCount} />
      <AppText variant="detail" color="textSecondary">
        {answeredCount} of {formatCount(itemCount, 'item')} answered
      </AppText>
    </>
  );
}
