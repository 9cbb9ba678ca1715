import { Group, Text } from '@mantine/core';
import { CheckCheck, CloudOff, Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../src/api/schema';
import { isJobOpen } from '../../../../../src/domain/jobs';

const STATES = {
  timing: { Icon: Timer, color: 'blue', label: 'Timer running' },
  delivered: { Icon: CheckCheck, color: 'green', label: 'Reached phone' },
  undelivered: { Icon: CloudOff, color: 'yellow', label: 'Not on phone yet' },
};

interface Props {
  job: JobSummary;
}

/** Shows whether an open assignment has reached the technician's phone. */
export function PhoneStatus({ job }: Props): ReactNode {
  if (!job.assigneeId || !isJobOpen(job)) {
    return null;
  }
  const deliveryState = job.deliveredAt ? STATES.delivered : STATES.undelivered;
  const { Icon, color, label } = job.timerStartAt ? STATES.timing : deliveryState;

  return (
    <Group gap={4} c={color} wrap="nowrap">
      <Icon size={16} />
      <Text size="xs" fw={700}>
        {label}
      </Text>
    </Group>
  );
}
