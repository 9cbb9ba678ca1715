import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import type { Job } from '../../domain/jobs';
import { formatNextDue, getNextDue } from '../../domain/nextDue';
import { useCompanyDate, useCurrentUser, useCustomer, useMachine, useUser } from '../../hooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge, formatDayOrTime } from '../../utils/formatTime';
import { FieldGrid, type GridField } from '../ui';

interface Props {
  job: Job;
}

export function JobCardFields({ job }: Props): ReactElement {
  const user = useCurrentUser();
  const assignee = useUser(job.assigneeId);
  const machine = useMachine(job.machineId);
  const owner = useCustomer(machine?.ownerCustomerId ?? null);
  const companyDate = useCompanyDate();
  const currentTime = useCurrentTime(millisecondsInMinute);

  function formatDue(): string | null {
    if (job.type === 'pm') {
      const threshold = { nextDueHours: job.dueHours, nextDueDate: job.dueDate };
      return formatNextDue(getNextDue(threshold, machine, companyDate));
    }
    if (job.dueAt && Date.parse(job.dueAt) < currentTime) {
      return `${formatAge(job.dueAt, currentTime)} overdue`;
    }
    return job.dueAt && formatDayOrTime(job.dueAt, currentTime);
  }

  const customerName = job.type === 'call' ? job.customerName : owner?.name;
  const dueText = formatDue();
  const fields: GridField[] = [];
  if (customerName) {
    fields.push({ label: 'Customer', value: customerName });
  }
  if (assignee && assignee.id !== user.id) {
    fields.push({ label: 'Technician', value: assignee.name });
  }
  if (job.closedAt) {
    fields.push({ label: 'Closed', value: formatDayOrTime(job.closedAt, currentTime) });
  } else {
    fields.push({ label: 'Age', value: formatAge(job.createdAt, currentTime) });
  }
  if (dueText && !job.closedAt) {
    fields.push({ label: 'Due', value: dueText });
  }

  return <FieldGrid fields={fields} />;
}
