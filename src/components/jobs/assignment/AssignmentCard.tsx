import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Job } from '../../../domain/jobs';
import { useUser } from '../../../hooks';
import { SyncMarker } from '../../sync';
import { AppText, Card } from '../../ui';
import { DeliveryStatus } from './DeliveryStatus';

interface Props {
  job: Job;
}

export function AssignmentCard({ job }: Props): ReactElement {
  const assignee = useUser(job.assigneeId);

  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          Technician
        </AppText>
        <AppText variant="heading">{assignee?.name ?? 'Unassigned'}</AppText>
      </View>
      <DeliveryStatus job={job} />
      <SyncMarker recordId={job.id} operationName="assignJob" />
    </Card>
  );
}
