import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PmJob, PmSchedule } from '../../../api/schema';
import { useOpenJob } from '../../../components/jobs';
import { StartServiceButton } from '../../../components/maintenance/StartServiceButton';
import { Button, ButtonRow } from '../../../components/ui';
import { useTemplate } from '../../../hooks';

interface Props {
  schedule: PmSchedule;
  /** The open job of this schedule, or of one that includes it. */
  coveringJob: PmJob | undefined;
  canEdit: boolean;
}

export function ScheduleActions({ schedule, coveringJob, canEdit }: Props): ReactElement | null {
  const navigation = useNavigation();
  const template = useTemplate(schedule.templateId);
  const openJob = useOpenJob();

  if (!canEdit && !coveringJob) {
    return null;
  }
  return (
    <ButtonRow>
      {canEdit && (
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${template?.name ?? 'schedule'}`}
          variant="secondary"
          onPress={() =>
            navigation.navigate('ScheduleForm', {
              machineId: schedule.machineId,
              scheduleId: schedule.id,
            })
          }
        />
      )}
      {coveringJob ? (
        <Button
          label="Open job"
          accessibilityLabel={`Open job: ${coveringJob.name}`}
          variant="secondary"
          onPress={() => openJob({ jobId: coveringJob.id, jobType: 'pm' })}
        />
      ) : (
        <StartServiceButton schedule={schedule} />
      )}
    </ButtonRow>
  );
}
