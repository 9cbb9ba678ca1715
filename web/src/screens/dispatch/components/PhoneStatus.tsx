import { Group, Text } from '@mantine/core';
import { differenceInHours } from 'date-fns';
import { CheckCheck, CloudOff, Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../../../../src/api/schema';
import { isJobOpen } from '../../../../../src/domain/jobs';
import { formatHours } from '../../../../../src/domain/numbers';

/** A draft invoice flags a labor entry of the same length. */
const LONG_TIMER_HOURS = 10;

const STATES = {
  timing: { Icon: Timer, color: 'blue', label: 'Timer running' },
  delivered: { Icon: CheckCheck, color: 'green', label: 'Reached phone' },
  undelivered: { Icon: CloudOff, color: 'yellow', label: 'Not on phone' },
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
  const { Icon, color, label } = job.timerStartAt ? getTimerState(job.timerStartAt) : deliveryState;

  return (
    <Group gap={4} c={color} wrap="nowrap">
      <Icon size={16} />
      <Text size="xs" fw={700}>
        {label}
      </Text>
    </Group>
  );
}

function getTimerState(startAt: string): typeof STATES.timing {
  const hours = differenceInHours(new Date(), startAt);
  return hours < LONG_TIMER_HOURS
    ? STATES.timing
    : { Icon: Timer, color: 'red', label: `Timer on ${formatHours(hours)}` };
}
