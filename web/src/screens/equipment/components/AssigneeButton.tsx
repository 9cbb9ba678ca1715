import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ScheduleOverview } from '../../../../../src/api/schema';
import { DialogButton } from '../../../components';
import { AssignServiceDialog } from './AssignServiceDialog';

interface Props {
  overview: ScheduleOverview;
}

export function AssigneeButton({ overview }: Props): ReactNode {
  const { assigneeName, templateName, unitNumber } = overview;
  const service = `${templateName} on ${unitNumber}`;

  return (
    <DialogButton
      label={assigneeName || 'Assign'}
      size="compact-sm"
      maw={170}
      leftSection={!assigneeName && <UserPlus size={14} />}
      aria-label={assigneeName ? `${assigneeName}: reassign ${service}` : `Assign ${service}`}
    >
      {onClose => (
        <AssignServiceDialog title={`Assign ${service}`} overview={overview} onClose={onClose} />
      )}
    </DialogButton>
  );
}
