import type { ReactElement } from 'react';
import type { PmJob } from '../../../api/schema';
import { AssignButton } from '../../../components/jobs';
import { ActionBar, Button } from '../../../components/ui';
import { countUnansweredItems, isChecklistComplete } from '../../../domain/checklists';
import { useReturnToService } from '../useReturnToService';

interface Props {
  job: PmJob;
  canAssign: boolean;
}

export function PmActionBar({ job, canAssign }: Props): ReactElement {
  const returnToService = useReturnToService(job);
  return (
    <ActionBar hint={describeUnansweredItems(countUnansweredItems(job))}>
      {canAssign && <AssignButton job={job} />}
      <Button
        label="Return to service"
        isDisabled={!isChecklistComplete(job)}
        onPress={returnToService}
      />
    </ActionBar>
  );
}

function describeUnansweredItems(itemCount: number): string | undefined {
  if (itemCount === 0) {
    return undefined;
  }
  return itemCount === 1
    ? '1 item still needs an answer'
    : `${itemCount} items still need an answer`;
}
