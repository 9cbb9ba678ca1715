import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { FormDialog, TechnicianPicker } from '../../../components';
import { useOperation } from '../../../hooks';

interface Props {
  title: string;
  overview: ScheduleOverview;
  onClose(): void;
}

/** Assigns the schedule's open job, or the schedule itself while it has none. */
export function AssignServiceDialog({
  title,
  overview: { schedule, openJob },
  onClose,
}: Props): ReactNode {
  const assignJob = useOperation('assignJob');
  const updateSchedule = useOperation('updateSchedule');
  const form = useForm({ initialValues: { assigneeId: (openJob ?? schedule).assigneeId } });

  function saveAssignee(assigneeId: string | null): Promise<unknown> {
    const successMessage = assigneeId ? 'Service assigned' : 'Service unassigned';
    if (openJob) {
      return assignJob.send(
        { jobId: openJob.id, assigneeId },
        { baseVersion: openJob.version, successMessage },
      );
    }
    const {
      id: scheduleId,
      templateId,
      intervalHours,
      intervalDays,
      includedScheduleIds,
    } = schedule;
    return updateSchedule.send(
      { scheduleId, templateId, intervalHours, intervalDays, includedScheduleIds, assigneeId },
      { successMessage },
    );
  }

  return (
    <FormDialog
      title={title}
      submitLabel="Save"
      form={form}
      onSubmit={({ assigneeId }) => saveAssignee(assigneeId)}
      onClose={onClose}
    >
      <TechnicianPicker
        label="Technician"
        description={
          openJob
            ? 'Gets the open PM job. Later jobs follow the schedule.'
            : 'Gets this service each time it comes due.'
        }
        required={openJob?.status === 'in_progress'}
        data-autofocus
        {...form.getInputProps('assigneeId')}
      />
    </FormDialog>
  );
}
