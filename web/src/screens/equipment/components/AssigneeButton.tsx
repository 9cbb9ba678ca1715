import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { AssignServiceDialog } from './AssignServiceDialog';

interface Props {
  overview: ScheduleOverview;
}

export function AssigneeButton({ overview }: Props): ReactNode {
  const [isAssigning, dialog] = useDisclosure();
  const { assigneeName, templateName, unitNumber } = overview;
  const service = `${templateName} on ${unitNumber}`;

  return (
    <>
      <Button
        variant="default"
        size="compact-sm"
        maw={170}
        leftSection={!assigneeName && <UserPlus size={14} />}
        aria-label={assigneeName ? `${assigneeName}: reassign ${service}` : `Assign ${service}`}
        onClick={dialog.open}
      >
        {assigneeName || 'Assign'}
      </Button>
      {isAssigning && (
        <AssignServiceDialog
          title={`Assign ${service}`}
          overview={overview}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
