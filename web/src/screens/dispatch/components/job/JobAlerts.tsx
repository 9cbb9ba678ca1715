import { Alert, Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobDetail } from '../../../../../../src/api/schema';
import { getJobRecord } from '../../jobDetail';
import { ResolveButton } from '../ResolveButton';
import { ReviewItemList } from '../ReviewItemList';
import { UserText } from '../UserText';

interface Props {
  detail: JobDetail;
}

export function JobAlerts({ detail }: Props): ReactNode {
  const { summary: job, reviewItems } = detail;
  const { cancelReason } = getJobRecord(detail);

  return (
    <>
      {reviewItems.length > 0 && (
        <Alert color="yellow" title="Needs review" icon={<TriangleAlert size={18} />}>
          <Group justify="space-between" align="flex-end" wrap="nowrap">
            <ReviewItemList items={reviewItems} />
            <ResolveButton job={job} items={reviewItems} />
          </Group>
        </Alert>
      )}
      {job.holdReason && (
        <Alert color="yellow" title="Reason for the hold">
          <UserText>{job.holdReason}</UserText>
        </Alert>
      )}
      {cancelReason && (
        <Alert variant="default" title="Reason for cancelling">
          <UserText>{cancelReason}</UserText>
        </Alert>
      )}
    </>
  );
}
