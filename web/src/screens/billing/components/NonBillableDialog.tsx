import { Alert, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { BillableJob, NonBillableType } from '../../../../../src/api/schema';
import { ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { formatCount } from '../../../utils/formatters';

interface Props {
  jobs: BillableJob[];
  billingType: NonBillableType;
  onMarked?(): void;
  onClose(): void;
}

export function NonBillableDialog({ jobs, billingType, onMarked, onClose }: Props): ReactNode {
  const markJobs = useOperation('markJobsNonBillable');
  const damagedJobs = jobs.filter(job => job.hasUndecidedDamage);
  const isDamageWaived = damagedJobs.length > 0;
  const subject = jobs.length === 1 ? jobs[0].jobTitle : formatCount(jobs.length, 'job');

  async function submitJobs(): Promise<void> {
    await markJobs.send(
      {
        jobIds: jobs.map(job => job.id),
        billingType,
        waivedDamageJobIds: damagedJobs.map(job => job.id),
      },
      { successMessage: `${subject} marked ${billingType}` },
    );
    onMarked?.();
  }

  return (
    <ConfirmationDialog
      title={`Mark ${subject} ${billingType}?`}
      submitLabel={isDamageWaived ? `Waive damage and mark ${billingType}` : `Mark ${billingType}`}
      onSubmit={submitJobs}
      onClose={onClose}
    >
      <Text>The customer will not be invoiced. You can undo this on the job’s page.</Text>
      {isDamageWaived && (
        <Alert color="yellow" icon={<TriangleAlert size={18} />}>
          This waives the damage flagged on {damagedJobs.map(job => job.jobTitle).join(', ')}.
        </Alert>
      )}
    </ConfirmationDialog>
  );
}
