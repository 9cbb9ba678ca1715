import { Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { ActionMenu, ConfirmationDialog } from '../../../components';
import { useOperation } from '../../../hooks';
import { ScheduleDialog } from './ScheduleDialog';

interface Props {
  overview: ScheduleOverview;
  machineOverviews: ScheduleOverview[];
}

export function ScheduleActions({
  overview: { schedule, templateName },
  machineOverviews,
}: Props): ReactNode {
  const [isEditing, editDialog] = useDisclosure();
  const [isArchiving, archiveDialog] = useDisclosure();
  const archiveSchedule = useOperation('archiveSchedule');

  return (
    <>
      <ActionMenu label={`Actions for ${templateName}`}>
        <Menu.Item onClick={editDialog.open}>Edit schedule</Menu.Item>
        <Menu.Item color="red" onClick={archiveDialog.open}>
          Archive
        </Menu.Item>
      </ActionMenu>
      {isEditing && (
        <ScheduleDialog
          machineId={schedule.machineId}
          schedule={schedule}
          otherOverviews={machineOverviews.filter(other => other.id !== schedule.id)}
          onClose={editDialog.close}
        />
      )}
      {isArchiving && (
        <ConfirmationDialog
          title={`Archive ${templateName}?`}
          submitLabel="Archive schedule"
          isDestructive
          onSubmit={() =>
            archiveSchedule.send(
              { scheduleId: schedule.id },
              { successMessage: 'Schedule archived' },
            )
          }
          onClose={archiveDialog.close}
        >
          <Text>
            This machine gets no more PM jobs for this service, and an unstarted one is cancelled.
            Its history is kept.
          </Text>
        </ConfirmationDialog>
      )}
    </>
  );
}
