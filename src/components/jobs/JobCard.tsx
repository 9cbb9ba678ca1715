import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatJobReference, type Job } from '../../domain/jobs';
import { useMachine, useUnsyncedCount } from '../../hooks';
import { theme } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { SyncMarker } from '../sync';
import { AppText, Card, Divider, Touchable, WrapRow } from '../ui';
import { JobCardFields } from './JobCardFields';
import { MachineLabel } from './MachineLabel';
import { PriorityBadge } from './PriorityBadge';
import { StatusBadge } from './StatusBadge';
import { useOpenJob } from './useOpenJob';

interface Props {
  job: Job;
  /** Rendered below the area that opens the job. */
  footer?: ReactNode;
}

export const JobCard = memo(function JobCardContent({ job, footer }: Props): ReactElement {
  const openJob = useOpenJob();
  const machine = useMachine(job.machineId);
  const unsyncedCount = useUnsyncedCount(job.id);

  return (
    <Card>
      <Touchable
        hitSlop={theme.spacing.lg}
        onPress={() => openJob({ jobId: job.id, jobType: job.type })}
        style={styles.summary}
      >
        <WrapRow isJustified>
          <AppText variant="heading">{formatJobReference(job)}</AppText>
          <WrapRow>
            {job.type === 'call' && <PriorityBadge priority={job.priority} />}
            <StatusBadge status={job.status} />
          </WrapRow>
        </WrapRow>
        {machine && <MachineLabel machine={machine} />}
        <Divider />
        <JobCardFields job={job} />
        <SyncMarker
          recordId={job.id}
          pendingLabel={`${formatCount(unsyncedCount, 'change')} waiting to send`}
        />
      </Touchable>
      {footer}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: theme.spacing.sm },
});
