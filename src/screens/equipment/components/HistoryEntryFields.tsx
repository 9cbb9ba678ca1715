import type { ReactElement } from 'react';
import { FieldGrid } from '../../../components/ui';
import type { Job } from '../../../domain/jobs';
import { formatHours } from '../../../domain/numbers';
import { findJobReading } from '../../../domain/readings';
import { useUser } from '../../../hooks';
import { formatDate } from '../../../utils/formatTime';

interface Props {
  job: Job;
}

export function HistoryEntryFields({ job }: Props): ReactElement {
  const assignee = useUser(job.assigneeId);
  const reading = findJobReading(job);
  const missingReadingText = job.type === 'pm' && job.isMeterUnreadable ? 'Unreadable' : null;

  return (
    <FieldGrid
      fields={[
        {
          label: job.closedAt ? 'Closed' : 'Opened',
          value: formatDate(job.closedAt ?? job.createdAt),
        },
        { label: 'Technician', value: assignee?.name },
        { label: 'Meter', value: reading ? formatHours(reading.hours) : missingReadingText },
      ]}
    />
  );
}
