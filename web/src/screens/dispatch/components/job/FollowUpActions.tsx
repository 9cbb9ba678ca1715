import type { ReactNode } from 'react';
import type { Customer, PmJob } from '../../../../../../src/api/schema';
import { RecordLink } from '../../../../components';
import { useCompany } from '../../../../hooks';
import { NewCallButton } from '../NewCallButton';

interface Props {
  pmJob: PmJob;
  /** Absent for the shop's own machine. */
  owner?: Customer;
}

export function FollowUpActions({ pmJob, owner }: Props): ReactNode {
  const company = useCompany();
  const failedItems = pmJob.checklist.filter(item => item.result === 'fail');

  if (pmJob.followUpCallIds.length > 0) {
    return pmJob.followUpCallIds.map(callId => (
      <RecordLink key={callId} to={`/jobs/${callId}`}>
        View follow-up call
      </RecordLink>
    ));
  }
  return (
    failedItems.length > 0 && (
      <NewCallButton
        label="Follow-up call"
        variant="light"
        initialValues={{
          machineId: pmJob.machineId,
          sourcePmJobId: pmJob.id,
          customerId: owner?.id ?? null,
          customerName: owner?.name ?? company.name,
          complaint: `Failed on ${pmJob.name}: ${failedItems.map(item => item.text).join(', ')}`,
        }}
      />
    )
  );
}
