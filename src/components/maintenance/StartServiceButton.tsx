import type { ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { PmSchedule } from '../../api/schema';
import { useSaveOperation, useTemplate, useUser } from '../../hooks';
import { Button, useDialogs, useRunAction } from '../ui';

interface Props {
  schedule: PmSchedule;
}

export function StartServiceButton({ schedule }: Props): ReactElement {
  const serviceName = useTemplate(schedule.templateId)?.name ?? 'this service';
  const assignee = useUser(schedule.assigneeId);
  const saveOperation = useSaveOperation();
  const { confirmAction } = useDialogs();
  const runAction = useRunAction();

  async function startService(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Start ${serviceName} now?`,
      message: assignee?.active
        ? `This creates its PM job for ${assignee.name}.`
        : 'This adds an unassigned PM job to the Dispatch Board.',
      confirmLabel: 'Create PM job',
    });
    if (isConfirmed) {
      await runAction(
        () => saveOperation('startService', { id: generateUuid(), scheduleId: schedule.id }),
        'PM job created',
      );
    }
  }

  return (
    <Button
      label="Start now"
      accessibilityLabel={`Start now: ${serviceName}`}
      variant="secondary"
      onPress={startService}
    />
  );
}
